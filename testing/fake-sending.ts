import type { LocatedFile, MailMessage, MailResult, SendingDevices } from '@/lib/data/sending/devices';
import type { FileStore } from '@/lib/data/storage/devices';
import type { PrintJob } from '@/lib/documents/html';
import type { Scene } from '@/lib/figure/core/marks';

export type FakeSending = SendingDevices & {
  /** What the mail app answers next. */
  mailbox: { result: MailResult };
  mailed: MailMessage[];
  shared: LocatedFile[];
  opened: LocatedFile[];
  printed: PrintJob[];
  captured: Scene[];
  /** The parts of the last file that was written in parts. */
  parts: Uint8Array[];
};

/** A "PDF" holds its document's HTML and a "PNG" its scene's JSON, so that tests can read them. */
export function fakeSendingDevices(files?: FileStore): FakeSending {
  const fake: FakeSending = {
    mailbox: { result: 'sent' },
    mailed: [],
    shared: [],
    opened: [],
    printed: [],
    captured: [],
    parts: [],
    composeMail: async (message) => {
      if (fake.mailbox.result !== 'no-mail-app') fake.mailed.push(message);
      return fake.mailbox.result;
    },
    shareFile: async (file) => void fake.shared.push(file),
    openFile: async (file) => void fake.opened.push(file),
    writeInParts: (_, fill) => {
      fake.parts = [];
      return fill((part) => fake.parts.push(part));
    },
    readBase64: async (path) => Buffer.from((await files?.read(path)) ?? []).toString('base64'),
    printPdf: async (job) => {
      fake.printed.push(job);
      return Buffer.from(job.html);
    },
    capturePng: async (scene) => {
      fake.captured.push(scene);
      return Buffer.from(JSON.stringify(scene));
    },
  };
  return fake;
}
