import type { SendingDevices } from '@/lib/data/sending/devices';

import { capturePng } from './capture';
import { composeMail } from './mail';
import { printPdf } from './print';
import { openFile, shareFile } from './share';

export const sendingDevices: SendingDevices = { composeMail, shareFile, openFile, printPdf, capturePng };
