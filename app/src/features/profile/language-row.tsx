import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, useLanguageChoice } from '@/strings/language';
import { LANGUAGES } from '@/strings/phrases';
import { LinkRow } from '@/ui/list-row';
import { OptionList } from '@/ui/sheets/option-list';
import { Sheet } from '@/ui/sheets/sheet';

const CHOICES = ['device', ...LANGUAGES] as const;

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
          <OptionList
            label={t('account.language')}
            options={CHOICES.map((value) => ({ value, label: names[value] }))}
            value={chosen}
            onChoose={(choice) => void chooseLanguage(choice).then(() => setOpen(false))}
          />
        </Sheet>
      )}
    </>
  );
}
