import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/platform/network';
import { describeError } from '@/strings/describe-error';
import { Icon, type IconProps } from './icon';
import { useAnnouncement } from './screen-reader';
import { Row, Words } from './stack';
import { Text } from './text';
import { colors, radius, space } from './tokens';

interface Props extends Partial<Pick<IconProps, 'icon' | 'color'>> {
  text: string;
  /** A button, at its end. */
  children?: ReactNode;
}

/** A boxed sentence about the state of things. */
export function Notice({ text, icon, color, children }: Props): ReactNode {
  useAnnouncement(text);
  return (
    <Row wrap gap="sm" style={styles.notice}>
      <Words least={140}>
        <Row gap="sm">
          {icon && <Icon icon={icon} size={18} color={color} />}
          <Text role="alert" variant="caption" color={color} style={styles.text}>
            {text}
          </Text>
        </Row>
      </Words>
      {children}
    </Row>
  );
}

/** Why an action failed, or nothing if it did not. */
export function Failure({ error }: { error: unknown }): ReactNode {
  return error ? <Notice color="danger" text={describeError(error)} /> : null;
}

export const BANNER_HEIGHT = 34;

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row gap="sm" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="accent" />
      <Text role="alert" variant="label" maxFontSizeMultiplier={1.5}>
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  banner: { justifyContent: 'center', height: BANNER_HEIGHT, backgroundColor: colors.raised },
});
