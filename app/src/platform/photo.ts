import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { afterDismissal } from './after-dismissal';

export type PhotoSource = 'camera' | 'gallery';

const options: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  allowsEditing: true,
  aspect: [1, 1],
  quality: 0.8,
  cameraType: ImagePicker.CameraType.front,
};

/** The gallery is the system's own picker, which hands over one photo and needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<ArrayBuffer | 'denied' | 'cancelled'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const photo = (await launch(options)).assets?.[0];
  if (!photo) return 'cancelled';
  await afterDismissal();
  // A browser gives the file itself. A phone makes a copy in the cache, which must not outlast the account.
  if (photo.file) return photo.file.arrayBuffer();
  const copy = new File(photo.uri);
  return copy.arrayBuffer().finally(() => copy.delete());
}
