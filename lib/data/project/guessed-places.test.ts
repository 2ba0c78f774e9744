import { moveCutout, setCutout, untieHole } from '@/lib/drawing/edits/cutouts';
import { setEdge } from '@/lib/drawing/edits/finishes';
import { addNotch } from '@/lib/drawing/edits/notches';
import { addSeam, countSeamFrom } from '@/lib/drawing/edits/seams';
import { startOn } from '@/lib/editor/reducer';
import { addToWall, splashPanel } from '@/lib/editor/splash-panel';
import { accept } from '@/lib/model/outcome';
import { cutPiece } from '@/lib/parts/cut-piece';
import { doubtsOf } from '@/lib/parts/doubts';
import { wallOf } from '@/lib/parts/wall';
import library from '@/testing/fixtures/library-format-1.json';
import { startJobStore } from '@/testing/job-store';
import { edited, must, readJob } from '@/testing/jobs';

import { sendToEditor } from './editing';
import { editPiece } from './pieces';
import { migrate } from '../storage/migrations/chain';

const cutOf = (piece) => cutPiece(piece, { thicknessMm: 20 });
const guessesOf = (piece) =>
  doubtsOf(cutOf(piece))
    .map(({ kind }) => kind)
    .filter((kind) => /guessed-(cutout|seam|joint)/.test(kind));

async function start() {
  const { dispatch, projectId, project } = await startJobStore(readJob('core-rectangle'));
  const piece = () => project().pieces[0];
  let state = startOn(piece());
  const send = (...events) =>
    events.forEach((event) => (state = dispatch(sendToEditor(projectId, state, event))));
  return {
    piece,
    send,
    sideId: piece().segments[0].id,
    tapWith: (tool) => send({ type: 'tool', tool }, { type: 'activate', name: 'Side A' }),
    edit: (change) => must(dispatch(editPiece(projectId, piece().id, change))),
    guesses: () => guessesOf(piece()),
  };
}

const SINK = { name: 'cutout', kind: 'sink-and-tap' };

describe.each([SINK, { name: 'seam' }])('a $name placed by finger', (tool) => {
  test.each([
    [
      'typed',
      [
        { type: 'text', erased: 0, added: '700' },
        { type: 'key', key: 'next' },
      ],
    ],
    ['read', [{ type: 'reading', mm: 700 }]],
    ['confirmed', [{ type: 'key', key: 'spare' }]],
  ])('is a doubt until its distance is %s', async (_, events) => {
    const { send, tapWith, guesses } = await start();
    tapWith(tool);
    expect(guesses()).toEqual([`guessed-${tool.name}`]);
    send(...events);
    expect(guesses()).toEqual([]);
  });
});

test('a drag makes a place a guess again, which no size settles, and which an untied tap hole keeps', async () => {
  const { piece, tapWith, edit, guesses } = await start();
  tapWith(SINK);
  const [sink, hole] = piece().cutouts;
  edit(setCutout(sink.id, { alongMm: 700 }));
  edit(moveCutout(sink.id, { x: 800, y: 280 }));
  edit(setCutout(sink.id, { widthMm: 480 }));
  edit(untieHole(hole.id));
  expect(guesses()).toEqual(['guessed-cutout', 'guessed-cutout']);
});

test('a seam is placed by a corner that it snaps to, but not by counting from the other end', async () => {
  const { piece, sideId, edit, guesses } = await start();
  edit(addSeam({ sideId, alongMm: 500, fromEnd: false, unplaced: true }));
  edit(countSeamFrom(piece().seams[0].id, true));
  expect(guesses()).toEqual(['guessed-seam']);
  edit(addNotch('notch', sideId, { alongMm: 503, widthMm: 300, depthMm: 100 }));
  expect(guesses()).toEqual([]);
});

test.each([
  ['typed', (field) => field.enter('700', 'manual')],
  ['confirmed', (field) => field.spare.run],
])('a new joint is a doubt until its distance is %s', async (_, settle) => {
  const { piece, sideId, edit, guesses } = await start();
  edit(setEdge(sideId, 'backsplash', 100));
  const wall = () => wallOf(cutOf(piece()), sideId);
  const source = () => ({ wall: wall(), save: (change) => accept(edit(change) && wall()) });
  const state = must(addToWall(source(), 'joint')({ typing: {} }));
  must(splashPanel(source(), state).counted.choose(true)(state));
  expect(guesses()).toEqual(['guessed-joint']);
  must(settle(splashPanel(source(), state).pad.fields[0])(state));
  expect(guesses()).toEqual([]);
});

test('a cut-out stored in format 1 counts as placed, also once it is resized', () => {
  const piece = Object.entries(library.documents)
    .flatMap(([key, { value }]) => (key.startsWith('project:') ? migrate(key, 1, value).pieces : []))
    .find(({ cutouts }) => cutouts.length > 0);
  const resized = edited(piece, setCutout(piece.cutouts[0].id, { widthMm: 300 }));
  expect([piece, resized].flatMap(guessesOf)).toEqual([]);
});
