import { ARTIST_NAME_LENGTH } from '@movietv/domain/catalog/limits';
import { momentsApi } from '@movietv/domain/catalog/moments-api';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { useEndpoint } from '@/data/queries';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/forms/text-field';
import { useSettled } from '@/ui/forms/use-settled';
import { colors, radius, space } from '@/ui/tokens';
import { KeyCap } from './key-cap';
import type { Marking } from './use-marking';
import { useShortcuts } from './use-shortcuts';

const NUMBER_KEYS = 9;

/** The artist's name, completed from those in use. A number key saves the moment for one of them at once. */
export function ArtistField({
  titleId,
  marking: { name, typeName, saveMoment },
}: {
  titleId: string;
  marking: Marking;
}): ReactNode {
  const { t } = useTranslation();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const settled = useSettled(name.typed);
  const q = name.typed && settled.slice(0, ARTIST_NAME_LENGTH);
  const artists = useEndpoint(momentsApi.artists, { params: { id: titleId }, query: { q } }).data ?? [];
  useShortcuts({
    KeyN: () => input.current?.focus(),
    ...Object.fromEntries(artists.map((artist, index) => [`Digit${index + 1}`, () => saveMoment(artist)])),
  });
  return (
    <>
      <TextField
        ref={input}
        label={t('timeline.artist')}
        leading={<KeyCap label="N" />}
        autoCorrect={false}
        autoComplete="off"
        value={name.typed}
        error={name.error}
        onChangeText={typeName}
        onSubmitEditing={() => saveMoment(name.typed)}
      />
      {artists.length > 0 && (
        <ScrollView
          horizontal
          role="group"
          aria-label={t('timeline.suggestions')}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.names}
        >
          {artists.map((artist, index) => (
            <Button
              key={artist}
              look="quiet"
              label={artist}
              style={styles.name}
              onPress={() => typeName(artist)}
            >
              {index < NUMBER_KEYS && <KeyCap label={String(index + 1)} />}
            </Button>
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  names: { gap: space.sm },
  name: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
  },
});
