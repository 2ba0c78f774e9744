import type { DocumentPickerOptions, DocumentPickerResult } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** iOS gives a copy in the app's temporary folder, and Android its provider's address. */
const PICKED_URI =
  Platform.OS === 'ios' ? 'file:///tmp/app-Inbox/Backup%202.zip' : 'content://downloads/document/msf%3A42';

export const documentPicker = {
  /** What the user picks next; nothing, to cancel. */
  offered: undefined as Uint8Array | undefined,
  async getDocumentAsync({
    copyToCacheDirectory = true,
  }: DocumentPickerOptions): Promise<DocumentPickerResult> {
    if (Platform.OS === 'android' && copyToCacheDirectory)
      throw new Error('A large copy would hang the main thread.');
    if (!documentPicker.offered) return { canceled: true, assets: null };
    const file = new File(PICKED_URI);
    file.create({ intermediates: true, overwrite: true });
    file.write(documentPicker.offered);
    return { canceled: false, assets: [{ uri: PICKED_URI, name: 'Backup 2.zip', lastModified: 0 }] };
  },
};
