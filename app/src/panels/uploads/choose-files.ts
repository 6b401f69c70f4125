import { t } from 'i18next';
import { ActionSheetIOS, Platform } from 'react-native';
import { pickFiles, pickFromLibrary, type FileChoice } from '@/platform/pick-files';
import type { PickedFile } from '@/platform/picked-file';
import { toast } from '@/ui/toast';

/** Gives no files if it is cancelled, or if the system cannot hand them over, which it then says. */
export async function chooseFiles(choice: FileChoice = {}): Promise<PickedFile[]> {
  // Only on iOS does the file picker leave out the photo library.
  const pick = Platform.OS === 'ios' && !choice.texts ? await askForPicker() : pickFiles;
  try {
    return (await pick?.(choice)) ?? [];
  } catch {
    toast(t('uploads.notOpened'));
    return [];
  }
}

function askForPicker(): Promise<typeof pickFiles | undefined> {
  const options = [t('uploads.fromLibrary'), t('uploads.fromFiles'), t('common.cancel')];
  return new Promise((resolve) =>
    ActionSheetIOS.showActionSheetWithOptions({ options, cancelButtonIndex: 2 }, (index) =>
      resolve([pickFromLibrary, pickFiles][index]),
    ),
  );
}
