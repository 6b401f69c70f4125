import type { ContinueCard } from '@movietv/domain/browse/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Shelf } from '@/panels/titles/shelf';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { ContinueOptions } from './continue-options';
import { ResumeCard } from './resume-card';

export function ContinueShelf({ titles }: { titles: ContinueCard[] }): ReactNode {
  const { t } = useTranslation();
  const { stillWidth } = usePageLayout();
  const [chosen, setChosen] = useState<ContinueCard>();
  return (
    <>
      <Shelf name={t('browse.continueWatching')} items={titles} cardWidth={stillWidth}>
        {(title) => <ResumeCard title={title} width={stillWidth} onOptions={() => setChosen(title)} />}
      </Shelf>
      {chosen && <ContinueOptions title={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
