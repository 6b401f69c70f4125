import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Shelf } from '@/panels/titles/shelf';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { Artwork, WIDESCREEN } from '@/ui/artwork';
import { Touchable } from '@/ui/touchable';
import { StillViewer } from './still-viewer';

export function StillShelf({ urls }: { urls: string[] }): ReactNode {
  const { t } = useTranslation();
  const { stillWidth } = usePageLayout();
  const [opened, setOpened] = useState<number>();
  return (
    <>
      <Shelf name={t('browse.stills')} items={urls} cardWidth={stillWidth}>
        {(url, index) => (
          <Touchable
            aria-label={t('browse.still', { number: index + 1, total: urls.length })}
            onPress={() => setOpened(index)}
          >
            <Artwork url={url} width={stillWidth} ratio={WIDESCREEN} />
          </Touchable>
        )}
      </Shelf>
      {opened !== undefined && (
        <StillViewer urls={urls} firstIndex={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
