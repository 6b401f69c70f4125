import { metadataApi } from '@movietv/domain/catalog/metadata-api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { imageUrl } from '@movietv/domain/media/image-address';
import { useMutation } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { call } from '@/data/call';
import { ImageSlot } from '@/panels/uploads/image-slot';
import type { PickedFile } from '@/platform/picked-file';
import { Icon } from '@/ui/icon';
import { colors, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { callWithFile } from '../uploads/call-with-file';

type PictureSource = { file: PickedFile } | { externalId: string };

interface Picture {
  url: string | null;
  busy: boolean;
  error: unknown;
  takeFrom: (source: PictureSource) => void;
  remove: () => void;
}

/** A form's picture, from a file or a metadata record. Like any field, it counts once the form is saved. */
export function usePicture(field: {
  value?: string | null;
  onChange: (key: string | null) => void;
}): Picture {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (source: PictureSource) =>
      'file' in source
        ? callWithFile(titlesApi.draftPoster, source)
        : call(metadataApi.draftPoster, { params: source }),
  });
  return {
    url: imageUrl(field.value ?? null),
    busy: isPending,
    error,
    takeFrom: (source) => mutate(source, { onSuccess: ({ posterKey }) => field.onChange(posterKey) }),
    remove: () => field.onChange(null),
  };
}

interface Props {
  picture: Picture;
  label: string;
  width: number;
  ratio: number;
}

export function PictureField({ picture: { url, busy, takeFrom, remove }, ...slot }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <ImageSlot url={url} busy={busy} onFiles={([file]) => takeFrom({ file })} {...slot} />
      {!!url && !busy && (
        <Touchable aria-label={t('editor.removePicture')} style={styles.corner} onPress={remove}>
          <View style={styles.disc}>
            <Icon icon={X} size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'flex-start' },
  corner: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  disc: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.scrim },
});
