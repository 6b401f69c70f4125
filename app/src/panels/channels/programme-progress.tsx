import type { Programme } from '@movietv/domain/live/api';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/ui/progress-bar';

const STEP_MS = 20_000;

export function ProgrammeProgress({ programme }: { programme: Programme }): ReactNode {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), STEP_MS);
    return () => clearInterval(timer);
  }, []);
  const [start, end] = [Date.parse(programme.startsAt), Date.parse(programme.endsAt)];
  return <ProgressBar onArtwork value={(now - start) / (end - start)} label={t('live.progress')} />;
}
