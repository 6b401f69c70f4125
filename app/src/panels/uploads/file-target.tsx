import { useEffect, useEffectEvent, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { acceptDrops } from '@/platform/file-drop';
import type { FileChoice } from '@/platform/pick-files';
import type { PickedFile } from '@/platform/picked-file';
import { colors } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/touchable';
import { chooseFiles } from './choose-files';

export interface FileTargetProps extends FileChoice {
  /** Never called without a file. */
  onFiles: (files: [PickedFile, ...PickedFile[]]) => void;
}

/** Opens the file picker when it is tapped, and takes files that are dropped on it. */
export function FileTarget({
  images,
  texts,
  multiple,
  onFiles,
  style,
  ...props
}: FileTargetProps & TouchableProps): ReactNode {
  const view = useRef<ComponentRef<typeof View>>(null);
  const [hovering, onHover] = useState(false);
  const take = ([first, ...rest]: PickedFile[]): void => first && onFiles([first, ...rest]);
  const takeDropped = useEffectEvent(take);
  useEffect(() => acceptDrops?.(view.current, { onHover, onFiles: (files) => takeDropped(files) }), []);
  return (
    <View ref={view}>
      <Touchable
        style={[style, hovering && styles.hovering]}
        onPress={() => void chooseFiles({ images, texts, multiple }).then(take)}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hovering: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.accent },
});
