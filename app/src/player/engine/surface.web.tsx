import { useCallback, useEffect, type ReactNode } from 'react';
import type { SurfaceProps } from './surface';

export function Surface({ engine, playing }: SurfaceProps): ReactNode {
  const video = engine.output as HTMLVideoElement;
  const hold = useCallback((frame: HTMLDivElement | null) => frame?.replaceChildren(video), [video]);
  useEffect(() => (playing ? keepAwake() : undefined), [playing]);
  return <div ref={hold} style={{ position: 'absolute', inset: 0, containerType: 'size' }} />;
}

function keepAwake(): () => void {
  // It is missing without HTTPS, and refused on a low battery.
  const lock = 'wakeLock' in navigator ? navigator.wakeLock.request().catch(() => null) : null;
  return () => void lock?.then((held) => held?.release());
}
