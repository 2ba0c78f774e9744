import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { startSendJob } from '@/testing/send-job';

import { hostCaptures } from './capture';
import { sendingDevices } from './devices';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    let content = Buffer.from(uri);
    const write = (text: string, { encoding }) => (content = Buffer.from(text, encoding));
    return { bytes: async () => content, write, create: () => {}, delete: () => {} };
  },
  Paths: { cache: 'cache' },
}));

const { composeMail, shareFile, openFile, printPdf, capturePng } = sendingDevices;
const ios = Platform.OS === 'ios';

/** Only iOS tells what the user did; Android answers "sent" regardless. Without a mail app, composing throws. */
function mailApp(userDoes: 'sent' | 'saved' | 'cancelled' | 'absent') {
  jest.mocked(isAvailableAsync).mockResolvedValue(userDoes !== 'absent');
  jest.mocked(composeAsync).mockImplementation(async () => {
    if (userDoes === 'absent') throw new Error('Mail services are not available.');
    return { status: ios ? userDoes : 'sent' };
  });
}

const start = () => startSendJob({ composeMail, shareFile });

beforeEach(() => {
  jest.resetAllMocks();
  // Cancelling and sending resolve alike.
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported.');
  });
});
afterEach(() => jest.useRealTimers());

describe('mail', () => {
  test('a sent message marks the project: unasked on iOS, on the user’s word on Android', async () => {
    mailApp('sent');
    const { send, project, asked } = await start();
    await send();
    expect([project().status, asked]).toEqual(['sent', ios ? [] : ['wasSent']]);
    expect(composeAsync).toHaveBeenCalledWith({
      recipients: ['saw@example.com'],
      subject: 'Drawing revision 1, Quote 2027-001: Rossi – Reference kitchen',
      body: expect.stringContaining('CUT LIST'),
      attachments: Array(5).fill(
        expect.stringMatching(/^file:\/\/.*\/cache\/projects\/[\w-]+\/[\w-]+\/[\w.-]+$/),
      ),
    });
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test.each(['saved', 'cancelled'] as const)('a %s message does not', async (userDoes) => {
    mailApp(userDoes);
    const { send, project, asked } = await start();
    expect(await send({}, 'wasSent')).toEqual({ ok: true, value: false });
    expect([project().status, project().quote.sentAt, asked]).toEqual([
      'quoted',
      undefined,
      ios ? [] : ['wasSent'],
    ]);
  });

  test('a failure is reported, and points to sharing', async () => {
    mailApp('sent');
    jest.mocked(composeAsync).mockRejectedValue(new Error('Sending the mail failed.'));
    const { send, project, asked } = await start();
    expect((await send()).reason).toMatch(/Share instead/);
    expect([project().status, asked]).toEqual(['quoted', []]);
  });

  test('with no mail app, the share sheet gets one ZIP', async () => {
    mailApp('absent');
    const { send, project, asked } = await start();
    await send();
    expect(composeAsync).not.toHaveBeenCalled();
    expect(jest.mocked(shareAsync).mock.calls).toEqual([
      [
        expect.stringMatching(/_Package-rev-1_Quote-2027-001\.zip$/),
        expect.objectContaining({ mimeType: 'application/zip' }),
      ],
    ]);
    expect([project().status, asked]).toEqual(['sent', ['wasSent']]);
  });
});

describe('the share sheet', () => {
  test('marks nothing when the user says that it was not sent', async () => {
    const { send, project } = await start();
    await send({ route: 'share' }, 'wasSent');
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(project().status).toBe('quoted');
  });

  test('says so when it cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Another share request is being processed now.'));
    const { send, project, asked } = await start();
    expect((await send({ route: 'share' })).reason).toMatch(/could not be shared/);
    expect([project().status, asked]).toEqual(['quoted', []]);
  });

  test('is not waited for when it never answers', async () => {
    jest.mocked(shareAsync).mockReturnValue(new Promise(() => {}));
    const { send, asked } = await start();
    jest.useFakeTimers();
    const sent = send({ route: 'share' }, 'wasSent');
    await jest.advanceTimersByTimeAsync(5000);
    expect([await sent, asked]).toEqual([{ ok: true, value: false }, ['wasSent']]);
  });
});

describe('printing', () => {
  test('is on A4, one document at a time, and gives up on one that hangs', async () => {
    jest.useFakeTimers();
    jest
      .mocked(printToFileAsync)
      .mockReturnValueOnce(new Promise(() => {}))
      .mockResolvedValue({ uri: 'b.pdf' });
    const hung = printPdf({ html: 'a', landscape: false, marginMm: 15 }).catch(String);
    const next = printPdf({ html: 'b', landscape: true, marginMm: 10 });
    await jest.advanceTimersByTimeAsync(1000);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(90_000);
    expect([await hung, String(await next)]).toEqual([expect.stringMatching(/too long/), 'b.pdf']);
    expect(jest.mocked(printToFileAsync).mock.calls).toMatchObject([
      [{ html: 'a', width: 595, height: 842, margins: { left: 43 } }],
      [{ html: 'b', width: 842, height: 595, margins: { top: 28 } }],
    ]);
  });

  test('closing a PDF’s preview is no failure', async () => {
    const pdf = { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf' };
    jest
      .mocked(printAsync)
      .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
      .mockRejectedValue(new Error('No file.'));
    await expect(openFile(pdf)).resolves.toBeUndefined();
    await expect(openFile(pdf)).rejects.toThrow('No file.');
  });
});

describe('capture', () => {
  const scene = { frame: { width: 1024, height: 724 }, marks: [] };

  test('waits for the host, sizes its view for 2,048 pixels, and clears it afterwards', async () => {
    jest.mocked(captureRef).mockResolvedValue(Buffer.from('png').toString('base64'));
    const host = jest.fn((request) => request?.ready('view'));
    const unhost = hostCaptures(host);
    expect(Buffer.from(await capturePng(scene)).toString()).toBe('png');
    expect(captureRef).toHaveBeenCalledWith('view', { format: 'png', result: 'base64' });
    expect(host.mock.calls).toMatchObject([[{ zoom: 2 / PixelRatio.get() }], [undefined]]);
    unhost();
  });

  test('fails rather than leave a photo out', async () => {
    const unhost = hostCaptures((request) => request?.failed(new Error('Its photo could not be loaded.')));
    await expect(capturePng(scene, 'file:///gone.jpg')).rejects.toThrow(/photo/);
    expect(captureRef).not.toHaveBeenCalled();
    unhost();
  });
});
