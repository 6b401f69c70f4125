import { MAX_QUERY_LENGTH } from '@movietv/domain/search/api';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDictation } from '@/platform/use-dictation';
import { usePageTitle } from '@/platform/use-page-title';
import { IconButton } from '@/ui/button';
import { TextField } from '@/ui/forms/text-field';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { useNarrow } from '@/ui/window-shape';

interface Props {
  text: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

export function SearchBar({ text, onChange, onSubmit }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  usePageTitle(t('tabs.search'));
  const { state, toggle } = useDictation(i18n.language === 'ko' ? 'ko-KR' : 'en-US', onChange);
  const narrow = useNarrow();
  // The results need the room more than a hint about a button that is not there.
  const told = state === 'listening' || state === 'unheard' || !text;
  const buttons = (
    <>
      {!!text && <IconButton icon={X} size={18} label={t('search.clear')} onPress={() => onChange('')} />}
      {(state === 'idle' || state === 'unheard') && (
        <IconButton icon={Mic} color="accent" label={t('search.voice')} onPress={toggle} />
      )}
      {state === 'listening' && (
        <IconButton
          icon={AudioLines}
          color="onAccent"
          style={styles.listening}
          label={t('search.stopListening')}
          onPress={toggle}
        />
      )}
    </>
  );
  return (
    <Column gap="sm" style={styles.bar}>
      <TextField
        label={t('tabs.search')}
        labelHidden
        role="searchbox"
        placeholder={t(narrow ? 'tabs.search' : 'search.placeholder')}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        leading={<Icon icon={Search} size={20} />}
        trailing={buttons}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {told && state && state !== 'idle' && (
        <Text role="status" variant="caption" color={state === 'listening' ? 'accent' : 'muted'}>
          {t(`search.${state}`)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.lg, paddingBottom: space.xs },
  listening: { borderRadius: radius.lg, backgroundColor: colors.accent },
});
