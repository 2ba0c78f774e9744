import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PrintJob } from '@/lib/documents/html';
import { forWebKit } from '@/lib/documents/webkit';

import { createQueue } from './queue';

const A4_POINTS = { short: 595, long: 842 };
const POINTS_PER_MM = 72 / 25.4;

// Two prints at once are reported to hang on Android.
const inQueue = createQueue(90_000);

export const printPdf = ({ html, landscape, marginMm }: PrintJob): Promise<Uint8Array> =>
  inQueue(async () => {
    const margin = Math.round(marginMm * POINTS_PER_MM);
    const { uri } = await printToFileAsync({
      html: Platform.OS === 'ios' ? forWebKit(html) : html,
      width: landscape ? A4_POINTS.long : A4_POINTS.short,
      height: landscape ? A4_POINTS.short : A4_POINTS.long,
      // For iOS. Android takes them from the document's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise set the document in the size of text that the user reads the phone in.
      textZoom: 100,
    });
    const printed = new File(uri);
    const bytes = await printed.bytes();
    printed.delete();
    return bytes;
  });
