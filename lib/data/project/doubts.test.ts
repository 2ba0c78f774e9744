import { measureSide } from '@/lib/drawing/edits/measure';
import { remedyOfDoubt } from '@/lib/editor/doubt-remedies';
import { L_OUTLINE } from '@/testing/cut-jobs';
import { startJobStore } from '@/testing/job-store';
import { must, readJob, rectangle } from '@/testing/jobs';

import { saveQuote } from '../quote/quoting';
import { typeShopRule } from '../settings';
import { acceptDoubts, mendDoubts, openDoubts } from './doubts';
import { editPiece, namePiece } from './pieces';
import { undoOrRedo } from './undo';

const run = (name, mm, more = {}) => ({
  name,
  outline: rectangle(mm, 620),
  measure: [
    { side: 0, mm },
    { side: 1, mm: 620 },
  ],
  ...more,
});

async function start(pieces, more = {}) {
  const store = await startJobStore({ ...readJob('core-rectangle'), material: 'Carrara', pieces, ...more });
  const rows = () => openDoubts(store.project(), store.getState().settings, store.getState().prices);
  const listed = () => rows().map((row) => [row[0].finding.kind, ...row.map(({ cut }) => cut.piece.name)]);
  return { ...store, rows, listed };
}

test('doubts come in a row for each kind, however many pieces share it', async () => {
  const { listed, amend } = await start([
    run('Left', 3300),
    run('Right', 3400, { material: 'Nero' }),
    run('Short', 900),
  ]);
  amend({ material: undefined });
  expect(listed()).toEqual([
    ['over-slab', 'Left', 'Right'],
    ['no-material', 'Left', 'Short'],
  ]);
});

test('an accepted doubt is not asked again until its figures change, and accepting is no drawing change', async () => {
  const { dispatch, projectId, project, listed } = await start([run('Left', 3300), run('Right', 3400)]);
  const {
    quote,
    pieces: [left],
  } = must(dispatch(saveQuote(projectId)));
  must(dispatch(acceptDoubts(projectId)));
  expect([listed(), project().status, project().quote]).toEqual([[], 'quoted', quote]);
  must(dispatch(namePiece(projectId, left.id, 'Sink run')));
  must(dispatch(editPiece(projectId, left.id, measureSide(left.segments[2].id, 3300))));
  expect(listed()).toEqual([]);

  // A fault on the way, while another doubt is accepted, forgets nothing.
  must(dispatch(editPiece(projectId, left.id, measureSide(left.segments[2].id, 330))));
  must(dispatch(acceptDoubts(projectId)));
  must(dispatch(undoOrRedo(projectId, 'undo')));
  expect(listed()).toEqual([]);
  must(dispatch(editPiece(projectId, left.id, measureSide(left.segments[1].id, 640))));
  expect(listed()).toEqual([['over-slab', 'Sink run']]);
});

test('the slab is that of the stone’s price, or else the one in Settings', async () => {
  const priceList = [
    { appliesTo: 'area', unit: 'piece', price: '900', material: 'Nero', slabMm: [3500, 1900] },
  ];
  const { dispatch, listed } = await start([run('Left', 3300), run('Right', 3400, { material: 'Nero' })], {
    priceList,
  });
  expect(listed()).toEqual([['over-slab', 'Left']]);
  expect(dispatch(typeShopRule('slabLengthMm', '3,300')).reason).toContain('ambiguous');
  must(dispatch(typeShopRule('slabLengthMm', '130"')));
  expect(listed()).toEqual([]);
});

test('one tap rounds a sink to R5 and a free inside corner to R10, but none that stone must fit round', async () => {
  const ell = (name, side = {}) => ({ name, outline: L_OUTLINE, sides: { 2: side } });
  const sink = {
    kind: 'sink',
    side: 0,
    alongMm: 700,
    setbackMm: 90,
    widthMm: 500,
    depthMm: 400,
    radiusMm: 0,
  };
  const { dispatch, getState, projectId, project, rows, listed } = await start([
    ell('Free'),
    run('Sunk', 2000, { cutouts: [sink] }),
    ell('Splash', { edge: 'backsplash', splashMm: 100 }),
    ell('Drop', { edge: 'mitre45', dropMm: 60 }),
    ell('Wall', { allowanceMm: -3 }),
    run('Pillar', 2000, { measure: [{ notch: 2, alongMm: 500, widthMm: 200, depthMm: 100 }] }),
  ]);
  const sharp = () =>
    listed()
      .find(([kind]) => kind === 'sharp-corner')
      .slice(1);
  const before = sharp();
  const remedies = rows()
    .flat()
    .flatMap(({ cut, finding }) => {
      const edit = remedyOfDoubt(cut, finding, getState().settings.shopRules)?.edit;
      return edit ? { pieceId: cut.piece.id, edit } : [];
    });
  must(dispatch(mendDoubts(projectId, remedies)));
  const [free, sunk] = project().pieces;
  expect([free.segments[3].cornerTreatment, sunk.cutouts[0].radiusMm]).toEqual([
    { kind: 'radius', sizeMm: 10 },
    5,
  ]);
  expect(sharp()).toEqual(['Splash', 'Drop', 'Wall', 'Pillar', 'Pillar']);
  must(dispatch(undoOrRedo(projectId, 'undo')));
  expect(sharp()).toEqual(before);
});
