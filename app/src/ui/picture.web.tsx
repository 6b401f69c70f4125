import { useMemo, type ReactNode } from 'react';
import { thumbHashToDataURL } from 'thumbhash';
import type { PictureProps } from './picture';

const COVER = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' } as const;

/** expo-image's own would add 10 KB to Home's script, and several renders to each picture. */
export function Picture({ id, source, thumbhash, onError }: PictureProps): ReactNode {
  const blurred = useMemo(
    () => thumbhash && thumbHashToDataURL(Uint8Array.from(atob(thumbhash), (byte) => byte.charCodeAt(0))),
    [thumbhash],
  );
  return (
    <img
      key={id}
      alt=""
      loading="lazy"
      draggable={false}
      src={source ?? blurred}
      style={{ ...COVER, background: blurred && `center / cover url(${blurred})` }}
      // It would show through a picture with clear parts.
      onLoad={({ currentTarget: image }) => image.style.removeProperty('background')}
      onError={({ currentTarget: image }) => {
        if (blurred && image.src !== blurred) image.src = blurred;
        onError();
      }}
    />
  );
}
