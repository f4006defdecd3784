import { errorCodes, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { PickedFile, Picker } from '../../types/device';
import { rejectionCode } from './bridgeWords';
import { clearCopies, pickedFiles } from './pickedCopies';

/** Info.plist declares the Markdown type, which iOS knows only from version 27. */
const IOS_TEXT_TYPES = ['public.plain-text', 'net.daringfireball.markdown'];
/** Older versions of Android give a .md file the type of unknown bytes. */
const ANDROID_TEXT_TYPES = ['text/*', 'application/octet-stream'];

async function pickFiles(): Promise<PickedFile[]> {
  const textTypes = Platform.OS === 'ios' ? IOS_TEXT_TYPES : ANDROID_TEXT_TYPES;
  try {
    const responses = await pick({
      mode: 'import',
      allowMultiSelection: true,
      type: [types.pdf, ...textTypes],
    });
    return await pickedFiles(responses);
  } catch (error) {
    if (rejectionCode(error, [errorCodes.OPERATION_CANCELED])) {
      return [];
    }
    throw error;
  }
}

export const phonePicker: Picker = { pick: pickFiles, clearCopies };
