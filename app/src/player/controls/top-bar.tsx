import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { OverlayText } from './overlay-text';

export interface TopBarProps {
  title?: string;
  subtitle?: string;
  onBack: () => void;
}

export function TopBar({
  title,
  subtitle,
  onBack,
  children,
}: TopBarProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton icon={ChevronLeft} size={26} label={t('common.back')} onPress={onBack} />
      <Column fill>
        {!!title && (
          <OverlayText role="heading" variant="strong" numberOfLines={1}>
            {title}
          </OverlayText>
        )}
        {!!subtitle && (
          <OverlayText variant="caption" numberOfLines={1}>
            {subtitle}
          </OverlayText>
        )}
      </Column>
      {children}
    </Row>
  );
}
