import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useService } from '@/data/service';
import { openDialer } from '@/platform/dialer';
import { Button } from '@/ui/button';
import { LinkRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheets/sheet';
import { Text } from '@/ui/text';

/** "Call help line", if the service has one. Where no dialer opens, the number is shown to be copied. */
export function HelpLine({ look }: { look: 'row' | 'quiet' }): ReactNode {
  const { t } = useTranslation();
  const { helpLine } = useService();
  const [number, setNumber] = useState<'hidden' | 'shown' | 'copied'>('hidden');
  if (!helpLine) return null;

  const control = {
    icon: Phone,
    label: t('account.callHelpLine'),
    onPress: () => void openDialer(helpLine).then((opened) => opened || setNumber('shown')),
  };
  return (
    <>
      {look === 'row' ? <LinkRow {...control} /> : <Button look="quiet" {...control} />}
      {number !== 'hidden' && (
        <Sheet title={t('account.helpLine')} onClose={() => setNumber('hidden')}>
          <Text selectable variant="display" centered maxFontSizeMultiplier={1.2}>
            {helpLine}
          </Text>
          <Button
            icon={number === 'copied' ? Check : Copy}
            label={t(number === 'copied' ? 'account.copied' : 'account.copyNumber')}
            onPress={() => void setStringAsync(helpLine).then((copied) => copied && setNumber('copied'))}
          />
        </Sheet>
      )}
    </>
  );
}
