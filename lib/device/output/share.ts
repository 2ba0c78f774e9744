import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { LocatedFile } from '@/lib/data/sending/devices';

export const shareFile = ({ uri, name, mimeType }: LocatedFile): Promise<void> =>
  shareAsync(uri, { mimeType, dialogTitle: name });

/** The print dialog is the one PDF viewer that every phone has. Other files go to an app of the user's choice. */
export async function openFile(file: LocatedFile): Promise<void> {
  if (file.mimeType !== 'application/pdf') return shareFile(file);
  try {
    await printAsync({ uri: file.uri });
  } catch (error) {
    // iOS rejects when the dialog is closed without printing.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
