import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { afterDismissal } from './after-dismissal';
import { fromBrowser, type PickedFile } from './picked-file';

export interface FileChoice {
  /** There is no such filter for videos or subtitles: systems know no type for MKV, TS or SMI, and would hide them. */
  images?: boolean;
  /** Subtitles or a guide, which no photo library holds. */
  texts?: boolean;
  multiple?: boolean;
}

/** Opens the system's file picker. Gives no files if it is cancelled. */
export async function pickFiles({ images, multiple }: FileChoice = {}): Promise<PickedFile[]> {
  const type = images ? ['image/*', 'image/heic'] : '*/*';
  const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory: false });
  return (assets ?? []).map((asset) => (asset.file ? fromBrowser(asset.file) : fromPhone(asset)));
}

/** Opens a phone's own picker of photos or videos, which needs no permission and hands over the originals. */
export async function pickFromLibrary({ images, multiple }: FileChoice = {}): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: images ? 'images' : 'videos',
    allowsMultipleSelection: !!multiple,
  });
  await afterDismissal();
  // Each is a new copy. Without its date, an upload of the same video still resumes.
  return (assets ?? []).map(({ uri, fileName }) =>
    fromPhone({ uri, name: fileName ?? new File(uri).name, lastModified: 0 }),
  );
}

/** Reads through a handle, because both React Native's `Blob` and `File.slice` load the whole file first. */
function fromPhone({ uri, name, size: listedSize, lastModified }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  const size = listedSize ?? file.size;
  return {
    name,
    size,
    lastModified,
    async read(start = 0, end = size) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return await handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}
