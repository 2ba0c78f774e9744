import type { SendingDevices } from '@/lib/data/sending/devices';

import { capturePng } from './capture';
import { composeMail } from './mail';
import { printPdf } from './print';
import { openFile, shareFile } from './share';
import { readBase64, writeInParts } from '../storage/files';

export const sendingDevices: SendingDevices = {
  composeMail,
  shareFile,
  openFile,
  writeInParts,
  readBase64,
  printPdf,
  capturePng,
};
