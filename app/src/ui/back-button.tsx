import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './button';
import type { TouchableProps } from './touchable';

export function BackButton(props: Pick<TouchableProps, 'style' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} size={26} label={t('common.back')} {...props} />;
}
