import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/strings/format';
import { Button } from '@/ui/button';
import { Failure } from '@/ui/notice';
import { Sheet } from '@/ui/sheets/sheet';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { usableFiles } from '../videos/read-subtitles';
import { SubtitlePreview } from '../videos/subtitle-preview';
import { DropWarnings } from './drop-warnings';
import type { DropPlan } from './plan-drop';

interface Props {
  plan: DropPlan;
  action: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

export function DropReview({ plan, action, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { additions } = plan;
  const count = additions.filter(({ video }) => video).length;
  const hasSubtitles = additions.some(({ subtitles }) => usableFiles(subtitles).length > 0);
  const footer = (count > 0 || hasSubtitles) && (
    <>
      <Failure error={action.error} />
      <Button
        look="primary"
        label={count > 0 ? t('catalog.uploadVideos', { count }) : t('catalog.saveSubtitles')}
        busy={action.isPending}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet title={t('catalog.review')} footer={footer} onClose={onClose}>
      <DropWarnings plan={plan} />
      {additions.map(({ number, name, video, subtitles }, index) => (
        <Column key={index} gap="xs">
          <Text variant="strong">{joinFacts(number, name)}</Text>
          {video && (
            <Text variant="caption" color="muted">
              {video.name}
            </Text>
          )}
          {subtitles.map((read, file) => (
            <SubtitlePreview key={file} {...read} />
          ))}
        </Column>
      ))}
    </Sheet>
  );
}
