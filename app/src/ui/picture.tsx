import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  /** Tells one picture from the next where a list reuses the view. */
  id: string;
  source: string | undefined;
  /** In base64. It is shown until `source` has loaded. */
  thumbhash: string | undefined;
  onError: () => void;
}

/** Covers its parent. */
export function Picture({ id, source, thumbhash, onError }: PictureProps): ReactNode {
  return (
    <Image
      source={source}
      placeholder={{ thumbhash }}
      placeholderContentFit="cover"
      cachePolicy="memory"
      recyclingKey={id}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
