import type { TitleCard } from '@movietv/domain/library/title-card';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shareLink } from '@/platform/share-link';
import { BackButton } from '@/ui/back-button';
import { IconButton } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { toast } from '@/ui/toast';
import { colors, translucent } from '@/ui/tokens';

export function TitleBar({ title }: { title?: TitleCard }): ReactNode {
  const { t } = useTranslation();
  async function share({ id, name }: TitleCard): Promise<void> {
    const { copied } = await shareLink(`/title/${id}`, name);
    if (copied) toast(t('browse.linkCopied'));
  }
  return (
    <>
      <BackButton style={styles.disc} onPress={() => goBack()} />
      {title && (
        <IconButton
          icon={Share2}
          size={20}
          label={t('browse.share')}
          style={styles.disc}
          onPress={() => void share(title)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ disc: { backgroundColor: translucent(colors.ground, 0.4) } });
