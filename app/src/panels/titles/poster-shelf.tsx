import type { TitleCard } from '@movietv/domain/library/title-card';
import type { ReactNode } from 'react';
import { PosterCard } from './poster-card';
import { Shelf } from './shelf';
import { usePageLayout } from './use-page-layout';

interface Props {
  name: string;
  titles: TitleCard[];
  onSeeAll?: () => void;
}

export function PosterShelf({ titles, ...shelf }: Props): ReactNode {
  const { posterWidth } = usePageLayout();
  return (
    <Shelf items={titles} cardWidth={posterWidth} {...shelf}>
      {(title) => <PosterCard title={title} width={posterWidth} />}
    </Shelf>
  );
}
