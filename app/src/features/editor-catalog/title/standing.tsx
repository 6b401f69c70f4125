import type { Standing } from '@movietv/domain/catalog/standing';
import { titlesApi, type EditedTitle } from '@movietv/domain/catalog/titles-api';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { Button } from '@/ui/button';
import { Failure, Notice } from '@/ui/notice';
import { Status } from '@/ui/status';

const LOOKS = {
  visible: ['catalog.visible', 'good'],
  draft: ['catalog.draft', 'muted'],
  withdrawn: ['catalog.withdrawn', 'muted'],
  encoding: ['catalog.notVisible', 'accent'],
  empty: ['catalog.notVisible', 'accent'],
  failed: ['catalog.notVisible', 'danger'],
} as const;

export function StandingStatus({ standing }: { standing: Standing }): ReactNode {
  const { t } = useTranslation();
  const [label, color] = LOOKS[standing];
  return <Status label={t(label)} color={color} />;
}

/** Why viewers cannot see a title that is not a draft. */
export function WhyHidden({ title: { id, standing } }: { title: EditedTitle }): ReactNode {
  const { t } = useTranslation();
  const restore = useAction(titlesApi.restore);
  if (standing === 'visible' || standing === 'draft') return null;
  return (
    <>
      <Notice icon={EyeOff} text={t(`catalog.hidden_${standing}`)}>
        {standing === 'withdrawn' && (
          <Button
            label={t('catalog.restore')}
            busy={restore.isPending}
            onPress={() => restore.mutate({ params: { id } })}
          />
        )}
      </Notice>
      <Failure error={restore.error} />
    </>
  );
}
