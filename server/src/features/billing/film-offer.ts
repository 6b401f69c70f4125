import type { FilmOffer } from '@movietv/domain/billing/api';
import { filmPrice } from '@movietv/domain/billing/price';
import { notFound } from '@movietv/domain/errors';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { ownsTitle } from './access';

export async function loadFilmOffer(db: Database, viewer: Viewer, titleId: string): Promise<FilmOffer> {
  const { name, year, posterKey, owned, visible, isNewRelease, price, discountEligible } = await db
    .selectFrom('titles')
    .where('id', '=', titleId)
    .select(['name', 'year', 'posterKey', 'visible', 'isNewRelease', 'price', 'discountEligible'])
    .select((eb) => ownsTitle(viewer.id, eb.ref('titles.id')).as('owned'))
    .executeTakeFirstOrThrow(notFound);
  if (!visible && !owned) throw notFound();
  const sale =
    isNewRelease && price
      ? {
          fullPrice: filmPrice({ price, discountEligible }, false),
          price: filmPrice({ price, discountEligible }, viewer.hasMembership),
          discountEligible,
        }
      : null;
  return { name, year, posterUrl: imageUrl(posterKey), owned, sale };
}
