import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chooseLanguage, useLanguageChoice } from '@/strings/language';
import { LANGUAGES } from '@/strings/phrases';
import { ChoiceRow, LinkRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheets/sheet';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const chosen = useLanguageChoice();
  const [open, setOpen] = useState(false);
  // Each language is named in itself, so that whoever cannot read the present one finds their own.
  const names = { device: t('account.deviceLanguage'), ko: '한국어', en: 'English' };
  return (
    <>
      <LinkRow
        icon={Languages}
        label={t('account.language')}
        detail={names[chosen]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('account.language')} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('account.language')}>
            {(['device', ...LANGUAGES] as const).map((choice) => (
              <ChoiceRow
                key={choice}
                label={names[choice]}
                chosen={choice === chosen}
                onPress={() => void chooseLanguage(choice).then(() => setOpen(false))}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
