import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

const FOLDED_FROM = 240;

/** A long one is folded, so that the episodes stay within reach. */
export function Synopsis({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!text) return null;
  if (open || text.length < FOLDED_FROM) return <Text>{text}</Text>;
  return (
    <Touchable onPress={() => setOpen(true)}>
      <Text numberOfLines={3}>{text}</Text>
      <Text variant="label" color="muted">
        {t('browse.readMore')}
      </Text>
    </Touchable>
  );
}
