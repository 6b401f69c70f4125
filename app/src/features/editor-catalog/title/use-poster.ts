import { metadataApi } from '@movietv/domain/catalog/metadata-api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { imageUrl } from '@movietv/domain/media/image-address';
import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { call } from '@/data/call';
import { callWithFile } from '@/panels/uploads/file-action';
import type { PickedFile } from '@/platform/picked-file';
import type { TitleForm } from './use-title-form';

type PosterSource = { file: PickedFile } | { externalId: string };

interface Poster {
  url: string | null;
  busy: boolean;
  error: unknown;
  takeFrom: (source: PosterSource) => void;
}

/** The form's poster, from a file or a metadata record. Like any field, it counts once the form is saved. */
export function usePoster({ control }: TitleForm): Poster {
  const { value = null, onChange } = useController({ control, name: 'posterKey' }).field;
  const { mutate, isPending, error } = useMutation({
    mutationFn: (source: PosterSource) =>
      'file' in source
        ? callWithFile(titlesApi.draftPoster, source)
        : call(metadataApi.draftPoster, { params: source }),
  });
  return {
    url: imageUrl(value),
    busy: isPending,
    error,
    takeFrom: (source) => mutate(source, { onSuccess: ({ posterKey }) => onChange(posterKey) }),
  };
}
