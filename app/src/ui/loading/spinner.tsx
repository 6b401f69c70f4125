import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, type Color } from '../tokens';

export function Spinner({ color = 'accent', large }: { color?: Color; large?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors[color]}
      size={large ? 'large' : 'small'}
    />
  );
}
