import { channelEditorApi } from '@movietv/domain/live/editor-api';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/data/queries';
import { describeCode } from '@/strings/describe-error';
import { joinFacts } from '@/strings/format';
import type { StatusProps } from '@/ui/status';

const COLORS = { checking: 'muted', healthy: 'good', down: 'danger' } as const;

/** An answer from an earlier visit says nothing about now, so none is kept. */
const WATCH = { refetchInterval: 3000, gcTime: 0 };

/** `detail` is why the feed is down, or else its rungs. */
export function useFeedHealth(id: string): { status: StatusProps; detail: string } {
  const { t } = useTranslation();
  const { data } = useEndpoint(channelEditorApi.health, { params: { id } }, WATCH);
  const health = data ?? { state: 'checking', rungs: [] };
  return {
    status: { label: t(`channels.${health.state}`), color: COLORS[health.state] },
    detail:
      health.state === 'down'
        ? describeCode(health.problem.code, health.problem.details)
        : joinFacts(...health.rungs.map((height) => `${height}p`)),
  };
}
