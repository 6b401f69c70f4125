import { accountApi } from '@movietv/domain/account/api';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useMe } from '@/data/auth';
import { call } from '@/data/call';
import { updateSessionUser } from '@/data/session';
import { pickPhoto, type PhotoSource } from '@/platform/photo';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Spinner } from '@/ui/loading/spinner';
import { Failure, Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheets/sheet';
import { colors, radius } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export function PhotoPicker(): ReactNode {
  const { t } = useTranslation();
  const { nickname, photoUrl } = useMe();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('account.changePhoto')} style={styles.avatar} onPress={() => setOpen(true)}>
        <Avatar name={nickname} photoUrl={photoUrl} size={96} />
        <View style={styles.camera}>
          <Icon icon={Camera} size={16} />
        </View>
      </Touchable>
      {open && <PhotoSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function PhotoSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { photoUrl } = useMe();
  const {
    mutate,
    data: outcome,
    isPending,
    error,
  } = useMutation({
    async mutationFn(source: PhotoSource | null) {
      const file = source && (await pickPhoto(source));
      if (typeof file === 'string') return file;
      updateSessionUser(await (file ? call(accountApi.setPhoto, { file }) : call(accountApi.removePhoto)));
      onClose();
    },
  });
  return (
    <Sheet title={t('account.photo')} onClose={onClose}>
      <View>
        <ListRow
          icon={Camera}
          label={t('account.takePhoto')}
          disabled={isPending}
          onPress={() => mutate('camera')}
        />
        <ListRow
          icon={Images}
          label={t('account.choosePhoto')}
          disabled={isPending}
          onPress={() => mutate('gallery')}
        />
        {!!photoUrl && (
          <ListRow
            icon={Trash}
            label={t('account.removePhoto')}
            disabled={isPending}
            onPress={() => mutate(null)}
          />
        )}
      </View>
      {isPending && <Spinner />}
      <Failure error={error} />
      {outcome === 'denied' && (
        <Notice text={t('account.cameraDenied')}>
          <Button label={t('account.openSettings')} onPress={() => void Linking.openSettings()} />
        </Notice>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center' },
  camera: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 7,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.ground,
    backgroundColor: colors.line,
  },
});
