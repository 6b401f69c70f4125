import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/forms/form';
import { Column, Row } from '@/ui/stack';
import { useTextScale } from '@/ui/text-limit';
import { space } from '@/ui/tokens';
import type { Mark } from './marking';
import type { ClipForm } from './use-clip-form';

const ONE_ROW_WIDTH = 600;

interface Props {
  form: ClipForm;
  onSet: (mark: Mark) => void;
  onPreview: () => void;
}

export function ClipToolbar({ form, onSet, onPreview }: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  const oneRow = width >= ONE_ROW_WIDTH * fontScale;
  const share = !oneRow && styles.share;
  const preview = (
    <Button icon={oneRow ? Play : undefined} label={t('clips.preview')} style={share} onPress={onPreview} />
  );
  return (
    <Column gap="sm" style={oneRow && styles.row}>
      <Row wrap gap="sm">
        <Button label={t('clips.setStart')} style={share} onPress={() => onSet('startSec')} />
        <Button label={t('clips.setEnd')} style={share} onPress={() => onSet('endSec')} />
        {!oneRow && preview}
      </Row>
      <Row gap="sm" fill={oneRow} style={styles.row}>
        <FormField
          control={form.control}
          name="name"
          labelHidden
          label={t('clips.name')}
          placeholder={form.suggestedName}
          enterKeyHint="done"
          // In landscape, Android would otherwise replace the whole screen with the field.
          disableFullscreenUI
          containerStyle={styles.name}
        />
        {oneRow && preview}
        <Button look="primary" label={t('common.save')} busy={form.saving} onPress={form.save} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  share: { flexGrow: 1, paddingHorizontal: space.xs },
  name: { flex: 1 },
});
