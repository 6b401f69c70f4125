import UploadIcon from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { Spinner } from '@/ui/loading/spinner';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { useAtDesk } from '@/ui/window-shape';
import { FileTarget, type FileTargetProps } from './file-target';

interface Props extends FileTargetProps {
  /** "Choose a video". */
  label: string;
  /** "Drop a video here", shown instead at a desk. */
  dropLabel: string;
  busy?: boolean;
}

export function DropZone({ label, dropLabel, busy, ...target }: Props): ReactNode {
  const atDesk = useAtDesk();
  return (
    <FileTarget aria-busy={busy} style={styles.zone} {...target}>
      {busy ? <Spinner /> : <Icon icon={UploadIcon} size={18} color="muted" />}
      <Text color="muted" style={styles.label}>
        {atDesk ? dropLabel : label}
      </Text>
    </FileTarget>
  );
}

const styles = StyleSheet.create({
  zone: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
  label: { flexShrink: 1 },
});
