import { titleKind, type TitleKind } from '@movietv/domain/catalog/kinds';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import { Icon } from '@/ui/icon';
import { OptionList } from '@/ui/sheets/option-list';
import { Sheet } from '@/ui/sheets/sheet';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radius, space, TOUCH } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { setNewRelease } from './offer-fields';
import type { TitleForm } from './use-title-form';

export function setKind(form: TitleForm, kind: TitleKind): void {
  form.setValue('kind', kind, { shouldDirty: true });
  if (kind !== 'movie') setNewRelease(form, false);
}

interface Props extends Pick<ViewProps, 'style'> {
  form: TitleForm;
  /** Kept by the parent, since a new layout moves the field, which would close its sheet. */
  open: boolean;
  setOpen: (open: boolean) => void;
}

export function KindField({ form, style, open, setOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { value } = useController({ control: form.control, name: 'kind' }).field;
  const [label, chosen] = [t('catalog.kind'), t(`kind.${value}`)];

  return (
    <Column gap="xs" style={style}>
      <Text variant="caption" color="muted" aria-hidden>
        {label}
      </Text>
      <Touchable aria-label={`${label}: ${chosen}`} style={styles.box} onPress={() => setOpen(true)}>
        <Text numberOfLines={1}>{chosen}</Text>
        <Icon icon={ChevronDown} size={18} color="muted" />
      </Touchable>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <OptionList
            label={label}
            options={titleKind.options.map((kind) => ({ value: kind, label: t(`kind.${kind}`) }))}
            value={value}
            onChoose={(kind) => setKind(form, kind)}
            onDone={() => setOpen(false)}
          />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH + 2,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
});
