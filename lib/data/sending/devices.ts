import type { PrintJob } from '@/lib/documents/html';
import type { Scene } from '@/lib/figure/core/marks';

export type MailMessage = { to: string; subject: string; body: string; attachments: string[] };

/** `unknown` when the mail app was opened and cannot say what became of the message. */
export type MailResult = 'sent' | 'not-sent' | 'unknown' | 'no-mail-app';

/** A file by the address at which other apps can open it. */
export type LocatedFile = { uri: string; name: string; mimeType: string };

export type SendingDevices = {
  composeMail: (message: MailMessage) => Promise<MailResult>;
  /** The share sheet, or a download in the browser. Cancelling and sending end alike. */
  shareFile: (file: LocatedFile) => Promise<void>;
  /** Shows a file to the user, in whatever the platform has for it. */
  openFile: (file: LocatedFile) => Promise<void>;
  /** Makes a file of the file store from the parts that `fill` writes, without holding them in memory. */
  writeInParts: (path: string, fill: (write: (part: Uint8Array) => void) => Promise<void>) => Promise<void>;
  /** A file of the file store, encoded by the platform: in JavaScript twenty photos would freeze the screen. */
  readBase64: (path: string) => Promise<string>;
  printPdf: (job: PrintJob) => Promise<Uint8Array>;
  /** `photoUri` is where the scene's photo can be loaded. */
  capturePng: (scene: Scene, photoUri?: string) => Promise<Uint8Array>;
};
