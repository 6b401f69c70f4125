import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure, Notice } from '@/ui/notice';
import type { DropPlan } from './plan-drop';

/** All that is amiss in a drop. It stands first, since sixteen episodes would bury it. */
export function DropWarnings({
  plan: { kind, additions, repeats, leftovers },
}: {
  plan: DropPlan;
}): ReactNode {
  const { t } = useTranslation();
  const subtitles = additions.flatMap((addition) => addition.subtitles);
  const bare = additions.flatMap(
    (addition) => (addition.subtitles.length === 0 && addition.video?.name) || [],
  );
  const warnings = [
    kind === 'movie' &&
      additions.some(({ number = 1, slot }) => number > 1 && !slot) &&
      t('catalog.manyInMovie'),
    leftovers.length > 0 && t('catalog.leftovers', { names: leftovers.join(', ') }),
    subtitles.length > 0 && bare.length > 0 && t('catalog.withoutSubtitles', { names: bare.join(', ') }),
  ];
  return (
    <>
      {subtitles.map(({ refusal }, file) => (
        <Failure key={file} error={refusal} />
      ))}
      {warnings.map((text) => text && <Notice key={text} color="accent" text={text} />)}
      {repeats.length > 0 && <Notice text={t('catalog.repeats', { names: repeats.join(', ') })} />}
    </>
  );
}
