import { firstCharacter } from '@movietv/domain/characters';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from './artwork';
import { Icon } from './icon';
import { Text } from './text';
import { colorOfName, colors, radius } from './tokens';

interface Props {
  name: string | null;
  photoUrl?: string | null;
  size: number;
}

export function Avatar({ name, photoUrl, size }: Props): ReactNode {
  if (photoUrl) return <Artwork url={photoUrl} width={size} ratio={1} style={styles.disc} />;
  const backgroundColor = name ? colorOfName(name) : colors.accent;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {name ? (
        <Text
          variant="strong"
          color="onAccent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {firstCharacter(name).toUpperCase()}
        </Text>
      ) : (
        <Icon icon={User} size={size * 0.45} color="onAccent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
