import { strFromU8 } from 'fflate';

import { measureSide } from '@/lib/drawing/edits/measure';
import { setPieceStone } from '@/lib/drawing/edits/piece-work';
import { must } from '@/testing/jobs';
import { startSendJob } from '@/testing/send-job';

import { recordAcceptance } from './revisions';
import { sendPackage } from './send-package';
import { readSource } from './source';
import { addPiece, deletePiece, editPiece, notePiece } from '../project/pieces';
import { undoOrRedo } from '../project/undo';
import { saveQuote } from '../quote/quoting';
import { deleteRecord, flushSaves } from '../storage/library';
import { migrateDeliveries } from '../storage/migrations/format-2/deliveries';

async function start() {
  const job = await startSendJob();
  const { dispatch, project, projectId, stored, sending } = job;
  const island = project().pieces[1];
  const textOf = (uri: string) => strFromU8(stored.files.items.get(uri.replace(stored.files.root, '')));
  return {
    ...job,
    island,
    textOf,
    lengthen: (mm: number) =>
      must(dispatch(editPiece(projectId, island.id, measureSide(island.segments[0].id, mm)))),
    mail: () => sending.mailed.at(-1),
    attached: () => sending.mailed.at(-1).attachments.map((uri) => uri.split('kitchen_').pop()),
    toClient: (order = {}) =>
      job.send({ recipient: 'client', route: 'share', items: ['rendering', 'quote'], ...order }),
  };
}

test('a corrected drawing takes the next number everywhere, and says which parts changed, came and went', async () => {
  const { send, lengthen, dispatch, projectId, project, mail, attached, textOf } = await start();
  await send();
  lengthen(1900);
  must(dispatch(deletePiece(projectId, project().pieces[0].id)));
  const { name } = must(dispatch(addPiece(projectId, 'rectangle')));
  must(await send({ items: ['dxf', 'rendering'] }));

  expect(attached()).toEqual(['Drawing-rev-2-mm.dxf', 'Rendering-rev-2.png', 'Shop-drawings-rev-2.pdf']);
  expect(mail().subject).toBe('Drawing revision 2 (replaces 1): Rossi – Reference kitchen');
  expect(mail().body).toContain(
    `It replaces revision 1.\nChanged: P01 Island\nNew: P02 ${name}\nRemoved (numbered as in revision 1): P01 Worktop, S01 `,
  );
  const [, rendering, drawings] = mail().attachments.map(textOf);
  expect(rendering).toMatch(/Revision 2/i);
  expect(drawings).toMatch(/Replaces revision 1/i);
  for (const text of [mail().body, drawings]) expect(text).toContain('Renumbered: P01 was P02');
});

test('an edit that is undone keeps the number, but going back after a later revision left does not', async () => {
  const { send, lengthen, dispatch, projectId, history } = await start();
  const sendDxf = () => send({ items: ['dxf'] });
  await sendDxf();
  lengthen(1900);
  dispatch(undoOrRedo(projectId, 'undo'));
  await sendDxf();
  lengthen(1900);
  await sendDxf();
  dispatch(undoOrRedo(projectId, 'undo'));
  await sendDxf();
  expect((await history()).map(({ drawing }) => drawing.revision)).toEqual([3, 2, 1, 1]);
});

test('a preview bears no free number and fixes nothing; a cancelled sending fixes, and replaces nothing', async () => {
  const { send, lengthen, dispatch, projectId, packer, history, project, sending, mail, textOf } =
    await start();
  const preview = {
    projectId,
    recipient: 'production',
    items: ['rendering', 'quote'],
    preview: true,
  } as const;
  const files = must(await packer(must(await dispatch(readSource(preview)))));
  for (const { name, uri } of files) expect(name + textOf(uri)).not.toMatch(/rev(ision)?.1|2027-001/i);
  expect([await history(), project().quote.fixedAt]).toEqual([[], undefined]);

  sending.mailbox.result = 'not-sent';
  await send();
  expect(project().status).toBe('quoted');
  lengthen(1900);
  await send();
  expect(mail().subject).toMatch(/^Drawing revision 2, Quote 2027-001\D+2: /);
  expect(mail().body).not.toContain('replaces');
});

test('an earlier revision goes again as it was, after a warning, and to the client only as the client’s copy', async () => {
  const { send, toClient, lengthen, dispatch, projectId, island, history, mail, textOf, asked, project } =
    await start();
  must(dispatch(notePiece(projectId, island.id, 'Hide the crack')));
  await send();
  const first = mail().attachments.map(textOf);
  const [again] = await history();
  lengthen(1977);

  asked.length = 0;
  must(await send({ again, items: ['dxf', 'rendering', 'quote'] }));
  expect(mail().attachments.map(textOf)).toEqual(first.toSpliced(3, 1));
  expect([asked, project().status]).toEqual([['outdated'], 'measured']);

  must(await toClient({ again }));
  const [{ files }] = await history();
  expect(files[1].name).toMatch(/Client-drawings-rev-1\.pdf$/);
  expect(textOf(files[1].uri)).toContain('>1800');
  for (const { uri } of files) expect(textOf(uri)).not.toContain('Hide the crack');
});

test('an accepted quote that was never sent can still be had after it is revised', async () => {
  const { dispatch, projectId, project, lengthen, toClient, history, textOf } = await start();
  must(await dispatch(recordAcceptance(projectId, 'accepted')));
  const [again] = await history();
  lengthen(1900);
  must(dispatch(saveQuote(projectId)));
  expect(project()).toMatchObject({ status: 'quoted', quote: { revision: 2 } });
  must(await toClient({ again, items: ['quote'] }));
  expect(textOf((await history())[0].files[0].uri)).toContain('1,653.60');
  expect(project().quote.sentAt).toBeUndefined();
});

test('a project put back from an older backup does not give a quote’s number again', async () => {
  const { toClient, project, amend, lengthen, history } = await start();
  await toClient();
  const older = project();
  lengthen(1900);
  await toClient();
  amend({ pieces: older.pieces });
  amend(older);
  lengthen(2000);
  await toClient();
  expect((await history()).map(({ quote }) => quote.revision)).toEqual([3, 2, 1]);
});

test('each stone has its own DXF, named after it', async () => {
  const { send, dispatch, projectId, island, amend, attached, mail } = await start();
  amend({ material: 'Carrara' });
  must(dispatch(editPiece(projectId, island.id, setPieceStone({ material: 'Nero', thicknessMm: 30 }))));
  must(await send({ items: ['dxf'] }));
  expect(attached()).toEqual(['Drawing-rev-1_1of2_Carrara_20-mm.dxf', 'Drawing-rev-1_2of2_Nero_30-mm.dxf']);
  expect(mail().body).toMatch(/CUT LIST: Nero 30 mm.*\nP02 Island/);
});

test('a history that cannot be read holds the drawing back, and a damaged one keeps its numbers taken', async () => {
  const { send, lengthen, stored, projectId, attached } = await start();
  await send();
  lengthen(1900);
  stored.storage.failing.add(`history:${projectId}`);
  expect((await send()).reason).toMatch(/history could not be read/);
  expect((await send()).reason).toMatch(/history could not be read/);
  stored.storage.restart();
  stored.storage.items.set(`history:${projectId}`, '{"format":2,"val');
  must(await send({ items: ['dxf'] }));
  expect(attached()).toEqual(['Drawing-rev-2-mm.dxf']);
});

test('an edit writes as much after twenty revisions as after one', async () => {
  const { send, lengthen, dispatch, stored } = await start();
  const written: number[][] = [];
  for (let revision = 1; revision <= 20; revision++) {
    lengthen(1900 + revision);
    must(await send({ items: ['dxf'], route: 'export' }));
    stored.storage.written.length = 0;
    lengthen(1900);
    await dispatch(flushSaves());
    written.push(stored.storage.written.map(({ bytes }) => bytes));
  }
  expect(written[0]).toHaveLength(1);
  expect(written[19]).toEqual(written[0]);
});

test.each(['projects', 'clients'] as const)(
  'deleting from %s leaves no history, revision or export',
  async (from) => {
    const { send, toClient, dispatch, project, stored } = await start();
    await send();
    await toClient();
    must(await dispatch(deleteRecord(from, from === 'projects' ? project().id : project().clientId)));
    expect([...stored.files.items.keys()]).toEqual([]);
    expect([...stored.storage.items.keys()].filter((key) => /history|revision/.test(key))).toEqual([]);
  },
);

test('a new note marks its part as changed for production, and not for the client', async () => {
  const { send, toClient, dispatch, projectId, island, mail, sending } = await start();
  await send();
  await toClient();
  must(dispatch(notePiece(projectId, island.id, 'Hide the crack')));
  await send();
  await toClient();
  expect(mail().body).toContain('Changed: P02 Island');
  expect(Buffer.concat(sending.parts).toString()).toContain('replaces revision 1.\r\nNo part has changed.');
});

test('a drawing that is mended from the question has its new total asked about, and goes as mended', async () => {
  const { dispatch, projectId, packer, lengthen, mail, project } = await start();
  lengthen(1900);
  const goAhead = jest.fn(async () => true).mockImplementationOnce(async () => Boolean(lengthen(2000)));
  const order = { projectId, recipient: 'production', items: ['dxf', 'quote'], route: 'mail' } as const;
  must(await dispatch(sendPackage(packer, order, { goAhead, wasSent: goAhead })));
  expect(goAhead).toHaveBeenCalledTimes(2);
  expect([mail().body, project().quote.stale]).toEqual([
    expect.stringContaining('Island: 2000 × 900'),
    false,
  ]);
});

test('a double tap on Mark accepted accepts once', async () => {
  const { dispatch, projectId, history } = await start();
  (await Promise.all([1, 2].map(() => dispatch(recordAcceptance(projectId, 'accepted'))))).forEach(must);
  expect(await history()).toMatchObject([{ event: 'accepted', quote: { revision: 1 } }]);
});

test('a delivery of the first release has no number, and revision 1 says that it replaces it', async () => {
  const { amend, send, history, mail } = await start();
  const files = [
    { name: 'Rossi_Top_Drawing-mm.dxf', uri: 'projects/a/sent/b/Rossi_Top_Drawing-mm.dxf', bytes: 9 },
  ];
  const delivery = {
    sentAt: '2026-12-01T12:00:00.000Z',
    recipient: 'production',
    address: '',
    drawingRevision: 7,
    files,
  };
  amend(migrateDeliveries({ drawingRevision: 8, deliveries: [delivery] }));
  await send({ items: ['dxf'] });
  expect(mail().body).toMatch(/^Drawing revision 1 .*\nIt replaces the drawings sent on 1 Dec 2026\./);
  const [, old] = await history();
  expect([old, old.drawing]).toMatchObject([
    { event: 'sent', items: ['dxf'], outdated: true, files },
    undefined,
  ]);
});
