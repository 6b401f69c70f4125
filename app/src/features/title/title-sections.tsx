import type { TitleDetail } from '@movietv/domain/browse/api';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PosterShelf } from '@/panels/titles/poster-shelf';
import { hasEpisodes } from '@/panels/titles/title-text';
import { ArtistShelf } from './artist-shelf';
import { EpisodeList } from './episode-list';
import { StillShelf } from './still-shelf';

export const TitleSections = memo(function TitleSections({ title }: { title: TitleDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ArtistShelf title={title} />
      {hasEpisodes(title) && <EpisodeList title={title} />}
      <StillShelf urls={title.stillUrls} />
      <PosterShelf name={t('browse.similar')} titles={title.similar} />
    </>
  );
});
