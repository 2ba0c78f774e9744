// Mail, sharing, printing and capture, with the quirks that each platform's source shows.
import { File, Paths } from 'expo-file-system';
import type { MailComposerOptions } from 'expo-mail-composer';
import type { FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

const atStart = () => ({
  /** What the user does in the mail app, if the phone has one. */
  mailApp: 'sent' as 'sent' | 'saved' | 'cancelled' | 'absent',
  mailed: [] as MailComposerOptions[],
  shared: [] as string[],
  printed: [] as FilePrintOptions[],
  printing: false,
});

export const output = atStart();
export const resetOutput = (): void => void Object.assign(output, atStart());

const ios = Platform.OS === 'ios';
const DATA_URL_BYTES = 20 * 2 ** 20;

function requireFile(uri: string): void {
  if (!uri.startsWith('file://') || !new File(uri).exists) throw new Error(`${uri} is no local file.`);
}

export const fakeMailComposer = {
  MailComposerStatus: { SENT: 'sent' },
  isAvailableAsync: async (): Promise<boolean> => output.mailApp !== 'absent',
  async composeAsync(message: MailComposerOptions): Promise<{ status: string }> {
    if (output.mailApp === 'absent') throw new Error('Mail services are not available.');
    // Android neither checks an attachment nor knows what the user did.
    if (ios) message.attachments?.forEach(requireFile);
    output.mailed.push(message);
    return { status: ios ? output.mailApp : 'sent' };
  },
};

/** Cancelling and sending resolve alike. */
export const fakeSharing = {
  async shareAsync(uri: string): Promise<void> {
    requireFile(uri);
    output.shared.push(uri);
  },
};

/** The "PDF" is the HTML that it was printed from. */
export const fakePrint = {
  async printToFileAsync(options: FilePrintOptions): Promise<{ uri: string }> {
    const { html = '' } = options;
    // Android never answers for a second print at once, or for a document past a data URL's size.
    if (!ios && (output.printing || Buffer.byteLength(html) > DATA_URL_BYTES)) return new Promise(() => {});
    output.printing = true;
    await new Promise((resolve) => setTimeout(resolve, 5));
    output.printing = false;
    const file = new File(Paths.cache, `Print/${output.printed.push(options)}.pdf`);
    file.create({ intermediates: true, overwrite: true });
    file.write(html);
    return { uri: file.uri };
  },
  /** The user closes the dialog without printing. */
  async printAsync({ uri }: { uri: string }): Promise<void> {
    requireFile(uri);
    if (ios) throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  },
};

export const fakeViewShot = {
  async captureRef({ props }: { props: { collapsable?: boolean } }): Promise<string> {
    if (props.collapsable !== false) throw new Error('The view was flattened away.');
    return Buffer.from('png').toString('base64');
  },
};
