import { strFromU8, unzipSync } from 'fflate';

import { setEdge } from '@/lib/drawing/edits/finishes';
import { deleteSide } from '@/lib/drawing/edits/outline';
import { must } from '@/testing/jobs';
import { startSendJob } from '@/testing/send-job';

import { recordAcceptance } from './revisions';
import { rememberAddress } from './send-package';
import { readSource } from './source';
import { saveClient } from '../library/clients';
import { editPiece, notePiece } from '../project/pieces';
import { smallCopyOf } from '../project/small-photos';
import { chooseLogo } from '../quote/logo';
import { saveQuote } from '../quote/quoting';
import { settingsChanged } from '../settings';
import { saveSketch } from '../sketch/sketches';

const SENT = { ok: true, value: true };
const NOT_SENT = { ok: true, value: false };
const USUAL_FILES = [
  'Drawing-rev-1-mm.dxf',
  'Rendering-rev-1.png',
  'Shop-drawings-rev-1.pdf',
  'Photos.pdf',
  'Quote-2027-001.pdf',
].map((name) => `Rossi_Reference-kitchen_${name}`);

async function start(devices = {}) {
  const job = await startSendJob(devices);
  const { dispatch, getState, project, projectId, stored, sending } = job;
  const island = () => project().pieces[1];
  return {
    ...job,
    client: () => getState().clients[project().clientId],
    editIsland: (edit) => must(dispatch(editPiece(projectId, island().id, edit(island().segments[0].id)))),
    read: (uri: string) => stored.files.items.get(uri.replace(stored.files.root, '')),
    attached: () => sending.mailed.at(-1).attachments.map((uri) => uri.split('/').pop()),
    expectNothingSent() {
      expect([sending.mailed, sending.shared, project().pendingHistory]).toEqual([[], [], []]);
      expect(project().status).not.toBe('sent');
    },
  };
}

test('production gets the usual files and a cut list, and the project keeps what went', async () => {
  const { send, sending, attached, project, asked, read, steps, history } = await start();
  expect(await send()).toEqual(SENT);
  expect([attached(), asked]).toEqual([USUAL_FILES, []]);
  expect(steps).toContain('photo 2 of 2');
  const [{ to, subject, body }] = sending.mailed;
  expect([to, subject]).toEqual([
    'saw@example.com',
    'Drawing revision 1, Quote 2027-001: Rossi – Reference kitchen',
  ]);
  for (const text of [
    'Thickness: 20 mm',
    'P01 Worktop: 3000 × 2000 overall, 2.715 m²',
    'Cut-outs: Sink 500 × 400 R10, Hole Ø35, Hob 560 × 490 R5',
    'S02 Worktop splash F: 1980 × 100',
    '45° mitre B (0.90 m)',
    'Layer: P02_ISLAND',
    'Red (colour 1) is a 45° mitre',
    USUAL_FILES.join('\n'),
  ])
    expect(body).toContain(text);

  const { status, quote } = project();
  const [sent] = await history();
  expect([status, quote.sentAt]).toEqual(['sent', sent.at]);
  expect(sent.files.map(({ name }) => name)).toEqual(USUAL_FILES.filter((name) => !name.includes('Photos')));
  for (const { uri, bytes } of sent.files) {
    expect(uri).toMatch(`projects/${project().id}/`);
    expect(read(uri)).toHaveLength(bytes);
  }
});

test('every sending is listed, each file is kept once, and an accepted project stays accepted', async () => {
  const { send, dispatch, projectId, project, client, stored, getState, sending, history } = await start();
  expect((await send({ recipient: 'client' })).reason).toMatch(/address/);
  expect(dispatch(rememberAddress(client(), 'client', 'rossi@example.com\nBcc: x@example.com')).ok).toBe(
    false,
  );
  must(dispatch(rememberAddress(client(), 'client', ' Rossi <rossi@example.com>')));
  must(dispatch(rememberAddress(client(), 'production', 'cnc@example.com')));
  expect([client().email, getState().settings.productionEmail]).toEqual([
    'rossi@example.com',
    'cnc@example.com',
  ]);
  await send({ recipient: 'client', items: ['quote'] });
  expect(sending.mailed[0].subject).toBe('Quote 2027-001: Rossi – Reference kitchen');
  must(await dispatch(recordAcceptance(projectId, 'accepted')));
  await send();
  await send({ items: ['dxf'] });
  expect(project().status).toBe('accepted');
  expect((await history()).map(({ address, event }) => address || event)).toEqual([
    'cnc@example.com',
    'cnc@example.com',
    'accepted',
    'rossi@example.com',
  ]);
  expect([...stored.files.items.keys()].filter((path) => path.includes('/sent/'))).toHaveLength(4);
});

test('the client gets nothing meant for production, even from files already made for it', async () => {
  const { send, dispatch, projectId, project, client, sending, read } = await start();
  must(dispatch(notePiece(projectId, project().pieces[0].id, 'Use the cracked offcut')));
  must(dispatch(rememberAddress(client(), 'client', 'rossi@example.com')));
  await send();
  await send({ recipient: 'client', items: ['rendering', 'photo-list', 'quote'] });
  const [toShop, toClient] = sending.mailed.map(({ body, attachments }) =>
    [body, ...attachments.map((uri) => strFromU8(read(uri)))].join('\n'),
  );
  for (const remark of ['cracked offcut', 'already 20 short, to butt', 'P01_WORKTOP', 'CUT LIST']) {
    expect(toShop).toContain(remark);
    expect(toClient).not.toContain(remark);
  }
});

test('several files are shared as one ZIP with the message; one goes as it is', async () => {
  const { send, sending, read, history } = await start();
  expect(await send({ route: 'share' })).toEqual(SENT);
  const entries = unzipSync(Buffer.concat(sending.parts));
  for (const { name, uri } of (await history())[0].files) expect([...entries[name]]).toEqual([...read(uri)]);
  expect(Object.keys(entries)).toEqual(['Message.txt', ...USUAL_FILES]);
  expect(strFromU8(entries['Message.txt'])).toContain('P02 Island');
  await send({ route: 'share', items: ['dxf'] });
  expect(sending.shared.map(({ mimeType }) => mimeType)).toEqual(['application/zip', 'application/dxf']);
});

test('a stale quote goes only once the user lets it be saved', async () => {
  const { send, editIsland, expectNothingSent, project, read, sending, packer, dispatch, projectId } =
    await start();
  await packer(
    must(await dispatch(readSource({ projectId, recipient: 'production', items: ['quote', 'dxf'] }))),
  );
  editIsland((side) => setEdge(side, 'plain', 100));
  expect(await send({}, 'unsaved')).toEqual(NOT_SENT);
  expectNothingSent();
  expect(await send({ items: ['quote'] })).toEqual(SENT);
  expect(project().quote).toMatchObject({ stale: false, subtotal: '1316.03' });
  expect(strFromU8(read(sending.mailed[0].attachments[0]))).toMatch(/Quote 2027-001.*1.316.03/s);
});

test('a quote with an unpriced line asks first', async () => {
  const { send, amend, dispatch, project, priced, asked, expectNothingSent } = await start();
  amend({ pieces: project().pieces.map((piece) => ({ ...piece, extras: ['Sealing'] })) });
  must(dispatch(saveQuote(project().id)));
  expect(await send({}, 'unpriced')).toEqual(NOT_SENT);
  expect([priced().standing, asked]).toEqual(['saved', ['unpriced']]);
  expectNothingSent();
});

test('a quote whose logo has lost its file asks first, and only until its PDF is kept', async () => {
  const { send, dispatch, getState, project, stored, asked, expectNothingSent } = await start();
  must(await dispatch(chooseLogo()));
  must(dispatch(saveQuote(project().id)));
  await stored.files.remove(getState().settings.logo.uri);
  expect(await send({}, 'no-logo')).toEqual(NOT_SENT);
  expect(asked).toEqual(['no-logo']);
  expectNothingSent();
  expect([await send(), await send({}, 'no-logo')]).toEqual([SENT, SENT]);
});

test('an open piece blocks the drawing and the quote by name, but not the photos', async () => {
  const { send, editIsland, expectNothingSent } = await start();
  editIsland(deleteSide);
  for (const item of ['dxf', 'rendering', 'quote'])
    expect((await send({ items: ['photo-list', item] })).reason).toMatch(/^Island: /);
  expect((await send({ items: ['dxf'], route: 'export' })).reason).toContain('Island: ');
  expectNothingSent();
  expect(await send({ items: ['photo-list'] })).toEqual(SENT);
});

test('photos sent alone leave the kept DXF, the changed drawing and the status as they were', async () => {
  const { send, editIsland, project, read, history } = await start();
  await send();
  const [first] = await history();
  editIsland(deleteSide);
  expect(await send({ items: ['photo-list'] })).toEqual(SENT);
  expect(project().status).toBe('draft');
  expect((await history()).filter(({ drawing }) => drawing)).toEqual([first]);
  expect(strFromU8(read(first.files[0].uri))).toContain('P02_ISLAND');
});

test('a missing photo stops the whole package and is named', async () => {
  const { send, stored, project, expectNothingSent } = await start();
  for (const path of [project().photos[1].uri, smallCopyOf(project().photos[1])])
    stored.files.items.delete(path);
  expect((await send()).reason).toMatch(/Photo 2 is missing/);
  expectNothingSent();
});

test.each([
  ['fails', () => Promise.reject(new Error('Out of memory.')), /Rendering could not be made. Out of memory/],
  ['comes out empty', async () => new Uint8Array(), /Shop-drawings-rev-1.pdf came out empty/],
])('a PDF that %s stops the whole package, and is tried again next time', async (_, fault, reason) => {
  const printPdf = jest.fn().mockImplementationOnce(fault).mockResolvedValue(Uint8Array.of(1));
  const { send, expectNothingSent } = await start({ printPdf });
  expect((await send()).reason).toMatch(reason);
  expectNothingSent();
  expect(await send()).toEqual(SENT);
});

test('a double tap sends once', async () => {
  const { send, sending } = await start();
  expect(await Promise.all([send(), send()])).toEqual([SENT, NOT_SENT]);
  expect(sending.mailed).toHaveLength(1);
});

test('files are made once, and again if the system has emptied the cache', async () => {
  const { send, sending, stored, read, dispatch } = await start();
  await send({ items: ['photo-list'] });
  dispatch(settingsChanged({ productionEmail: 'cnc@example.com' }));
  await send({ items: ['photo-list'] });
  expect(sending.printed).toHaveLength(1);
  await stored.files.remove('cache');
  await send({ items: ['photo-list'] });
  expect(read(sending.mailed[2].attachments[0]).length).toBeGreaterThan(0);
});

test('a package over 14 MB asks before it is mailed', async () => {
  const { send, expectNothingSent } = await start({ printPdf: async () => new Uint8Array(5_000_000) });
  expect(await send({}, 'heavy')).toEqual(NOT_SENT);
  expectNothingSent();
});

test('a package that went is noted even when the disk has filled since, and none goes that cannot be kept', async () => {
  const job = await start({
    composeMail: async () => {
      job.stored.disk.full = true;
      return 'sent';
    },
  });
  expect(await job.send()).toEqual(SENT);
  expect(job.project()).toMatchObject({ status: 'sent', pendingHistory: [{ event: 'sent' }] });
  expect((await job.send()).reason).toMatch(/Nothing was sent, because no copy could be kept/);
});

test('a photo list is split before its document outgrows what Android prints', async () => {
  const { send, takePhotos, attached, sending } = await start({
    readBase64: async () => 'A'.repeat(3_000_000),
  });
  await takePhotos(3);
  await send({ items: ['photo-list'] });
  expect(attached().map((name) => name.split('_').pop())).toEqual([
    'Photos-1-2.pdf',
    'Photos-3-4.pdf',
    'Photos-5-5.pdf',
  ]);
  for (const { html } of sending.printed) expect(html.length).toBeLessThan(8_100_000);
});

test('photos go twenty to a PDF, or as numbered images with their captions in the message', async () => {
  const { send, takePhotos, attached, amend, project, sending } = await start();
  await takePhotos(19);
  amend({
    photos: project().photos.map((photo, index) => ({ ...photo, caption: index ? undefined : 'Sink wall' })),
  });
  await send({ items: ['photo-list'] });
  expect(attached().map((name) => name.split('_').pop())).toEqual(['Photos-1-20.pdf', 'Photos-21-21.pdf']);
  expect(sending.printed.map(({ html }) => html.match(/<img/g).length)).toEqual([20, 1]);
  await send({ items: ['photo-images'] });
  expect(attached().slice(0, 2)).toEqual(['Photo-01_Sink-wall.jpg', 'Photo-02.jpg']);
  expect(sending.mailed[1].body).toMatch(/^1\. Sink wall \(\d Jan 2027/m);
});

test('only the project’s own sketches go with it', async () => {
  const { send, dispatch, projectId, attached, sending } = await start();
  const strokes = [
    {
      points: [
        { x: 10, y: 10 },
        { x: 300, y: 10 },
      ],
      label: '850',
    },
  ];
  const sketch = {
    photoUri: 'a.jpg',
    widthPx: 400,
    heightPx: 300,
    strokes,
    createdAt: '2027-01-06T08:00:00.000Z',
  };
  must(dispatch(saveSketch({ ...sketch, id: 'own', projectId })));
  must(dispatch(saveSketch({ ...sketch, id: 'loose' })));
  await send({ items: ['sketches'] });
  expect(attached()).toEqual(['Rossi_Reference-kitchen_Sketch-1.png']);
  expect(sending.captured[0].marks).toContainEqual(expect.objectContaining({ text: '850' }));
});

test('awkward names come out as plain text everywhere', async () => {
  const { send, dispatch, client, amend, project, sending, attached } = await start();
  const name = "<b>O'Neil & Söhne</b>";
  must(dispatch(saveClient({ name, company: name }, client().id)));
  dispatch(settingsChanged({ companyName: name, terms: name, companyAddress: name, taxNumber: name }));
  amend({
    title: '../Kitchen\r\nBcc: x@example.com',
    photos: project().photos.map((photo) => ({ ...photo, caption: name })),
  });
  amend({ pieces: project().pieces.map((piece) => ({ ...piece, name: '台面/1' })) });
  must(dispatch(saveQuote(project().id)));
  await send();

  const [{ subject, body }] = sending.mailed;
  expect(subject).toBe(`Drawing revision 1, Quote 2027-001: ${name} – ../Kitchen Bcc: x@example.com`);
  expect(body).toContain('P02 台面/1: 1800 × 900');
  expect(attached()[0]).toBe('ONeil-Sohne_Kitchen-Bcc-x-example-com_Drawing-rev-1-mm.dxf');
  expect(sending.printed).toHaveLength(3);
  for (const { html } of sending.printed) {
    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;b&gt;O&#39;Neil');
  }
});
