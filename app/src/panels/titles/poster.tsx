import { firstCharacter } from '@movietv/domain/characters';
import type { TitleCard } from '@movietv/domain/library/title-card';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Artwork, POSTER } from '@/ui/artwork';
import { Text } from '@/ui/text';
import { colorOfName, colors, translucent } from '@/ui/tokens';

/** A title without a poster gets a frame of its video, and one without any picture its initial. */
export function Poster({ title, width }: { title: TitleCard; width: number }): ReactNode {
  const url = title.posterUrl ?? title.stillUrl;
  const color = colorOfName(title.name);
  return (
    <Artwork url={url} width={width} ratio={POSTER}>
      {!url && (
        <LinearGradient aria-hidden colors={[translucent(color, 0.4), colors.surface]} style={styles.blank}>
          <Text
            variant="strong"
            allowFontScaling={false}
            style={{ color, fontSize: width / 2.5, lineHeight: width }}
          >
            {firstCharacter(title.name).toUpperCase()}
          </Text>
        </LinearGradient>
      )}
    </Artwork>
  );
}

const styles = StyleSheet.create({
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
});
