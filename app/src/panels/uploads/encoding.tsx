import { videoFailures } from '@movietv/domain/media/errors';
import type { Video } from '@movietv/domain/media/video';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { describeCode } from '@/strings/describe-error';
import { formatClock, formatDuration, joinFacts } from '@/strings/format';
import { Status } from '@/ui/status';

const COLORS = { queued: 'muted', encoding: 'accent', ready: 'good', failed: 'danger' } as const;

/** The server was at fault, not the file. */
export const isWorthRetrying = ({ failure }: Video): boolean =>
  !!failure && videoFailures[failure.code] >= 500;

export function EncodingStatus({ video: { status, progress } }: { video: Video }): ReactNode {
  const percent = Math.floor(progress * 100);
  return <Status color={COLORS[status]} label={t(`uploads.video_${status}`, { percent })} />;
}

/** The line under a video's name: its length and quality, how far it has come, or why it failed. */
export function describeVideo({
  status,
  fileName,
  failure,
  previewQuality,
  secondsLeft,
  durationSec,
}: Video): string {
  if (failure) return joinFacts(fileName, describeCode(failure.code, failure.details));
  if (status === 'ready')
    return joinFacts(formatClock(durationSec ?? 0), previewQuality && `${previewQuality}p`);
  return joinFacts(
    previewQuality ? t('uploads.playableAt', { quality: previewQuality }) : fileName,
    secondsLeft && t('uploads.timeLeft', { time: formatDuration(secondsLeft) }),
  );
}
