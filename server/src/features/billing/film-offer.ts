import type { FilmOffer } from '@movietv/domain/billing/api';
import { salePrice } from '@movietv/domain/billing/price';
import { notFound } from '@movietv/domain/errors';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { ownsTitle } from './access';

export async function loadFilmOffer(db: Database, viewer: Viewer, titleId: string): Promise<FilmOffer> {
  const film = await db
    .selectFrom('titles')
    .where('id', '=', titleId)
    .select(['name', 'year', 'posterKey', 'visible', 'isNewRelease', 'price', 'discountEligible'])
    .select((eb) => ownsTitle(viewer.id, eb.ref('titles.id')).as('owned'))
    .executeTakeFirstOrThrow(notFound);
  const { name, year, posterKey, owned, visible, discountEligible } = film;
  if (!visible && !owned) throw notFound();

  const [fullPrice, price] = [salePrice(film, false), salePrice(film, viewer.hasMembership)];
  const sale = fullPrice === null || price === null ? null : { fullPrice, price, discountEligible };
  return { name, year, posterUrl: imageUrl(posterKey), owned, sale };
}
