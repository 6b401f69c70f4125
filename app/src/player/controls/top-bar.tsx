import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackButton } from '@/ui/back-button';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useLarge } from '@/ui/window-shape';
import type { CaptionProps } from '../caption';
import { usePlayerState, type PlayerProps } from '../use-player-state';
import { PictureInPictureButton } from './buttons';
import { SleepBadge } from './sleep-badge';

export interface TopBarProps extends PlayerProps, CaptionProps {
  onBack: () => void;
}

/** Says what is playing, or that the sleep timer has stopped it. Its children are further buttons. */
export function TopBar({
  player,
  onBack,
  children,
  ...caption
}: TopBarProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const asleep = usePlayerState(player, (state) => state.asleep);
  const large = useLarge();
  return (
    <Row>
      <BackButton onPress={onBack} />
      <Column fill style={styles.words}>
        {asleep ? (
          <Text role="status" variant={large ? 'title' : 'label'} color="accent">
            {t('player.asleep')}
          </Text>
        ) : (
          <Names {...caption} />
        )}
      </Column>
      <SleepBadge player={player} />
      <PictureInPictureButton player={player} />
      {children}
    </Row>
  );
}

function Names({ title, subtitle }: CaptionProps): ReactNode {
  const large = useLarge();
  return (
    <>
      {!!title && (
        <Text role="heading" variant={large ? 'title' : 'strong'} numberOfLines={1}>
          {title}
        </Text>
      )}
      {!!subtitle && (
        <Text variant={large ? 'body' : 'caption'} numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ words: { paddingRight: space.sm } });
