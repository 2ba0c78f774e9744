import { setEdge } from '@/lib/drawing/edits/finishes';
import { measureSide } from '@/lib/drawing/edits/measure';
import { addSocket } from '@/lib/drawing/edits/splash';
import { mirrorPiece, turnPiece } from '@/lib/drawing/edits/whole-piece';
import { cutOf, faultsOf, L_OUTLINE, sizesOf } from '@/testing/cut-jobs';
import { edited, pieceOf, rectangle } from '@/testing/jobs';

import { cutPiece, splashesOf } from './cut-piece';
import { quantityOf, takeOff } from './take-off';

const splash = (splashMm = 100, details?) => ({ edge: 'backsplash', splashMm, splash: details });
const socket = (alongMm, aboveMm = 200) => ({ alongMm, aboveMm, widthMm: 140, heightMm: 75 });
const run = (sides, corners?) => ({ outline: rectangle(3000, 600), sides, corners });
const lengths = (job) => sizesOf(splashesOf(cutOf(job))).map(([length]) => length);
const polished = (job) =>
  splashesOf(cutOf(job)).map(({ edges }) =>
    edges.flatMap(({ finish, name }) => (finish === 'polished' ? name : [])).join(),
  );
const socketsAt = (piece) =>
  splashesOf(cutPiece(piece, { thicknessMm: 20 })).flatMap(({ cutouts }) =>
    cutouts.map(({ centre }) => Math.round(centre.x)),
  );

describe('in the corner of a room', () => {
  test('the lower gives way, then the shorter, then the later', () => {
    expect(lengths(run({ 0: splash(100), 1: splash(560) }))).toEqual([2980, 600]);
    expect(
      lengths({ outline: rectangle(500, 600), sides: { 0: splash(), 1: splash(), 3: splash() } }),
    ).toEqual([460, 600, 600]);
    expect(lengths({ outline: rectangle(600, 600), sides: { 0: splash(), 1: splash() } })).toEqual([
      600, 580,
    ]);
    expect(lengths({ outline: rectangle(600, 600), sides: { 0: splash(), 3: splash() } })).toEqual([
      600, 580,
    ]);
  });

  test('it gives way by the thickness of the other', () => {
    expect(
      lengths(run({ 0: splash(560, { thicknessMm: 12 }), 1: splash(100, { thicknessMm: 30 }) })),
    ).toEqual([3000, 588]);
  });

  test.each([
    [{ radiusMm: 3 }, [2997, 580]],
    [{ chamferMm: 15 }, [2985, 580]],
    [{ radiusMm: 50 }, [2950, 550]],
  ])('what %j has taken counts', (corner, wanted) => {
    expect(lengths(run({ 0: splash(), 1: splash() }, { 1: corner }))).toEqual(wanted);
  });

  test('it runs to the wall where the other stops clear of it', () => {
    expect(lengths(run({ 0: splash(100, { toMm: 2500 }), 1: splash() }))).toEqual([2500, 600]);
    expect(lengths(run({ 0: splash(100, { toMm: 2995 }), 1: splash() }))).toEqual([2995, 580]);
  });
});

describe('round a pillar', () => {
  const corner = (sides, corners?) => ({ outline: L_OUTLINE, sides, corners });

  test('the lower, or else the longer, runs past the other and is polished there', () => {
    expect(lengths(corner({ 2: splash(), 3: splash() }))).toEqual([2420, 1400]);
    expect(polished(corner({ 2: splash(), 3: splash() }))).toEqual(['top,left end', 'top']);
    expect(lengths(corner({ 2: splash(560), 3: splash() }))).toEqual([2400, 1420]);
  });

  test('both stop at a radius', () => {
    expect(lengths(corner({ 2: splash(), 3: splash() }, { 3: { radiusMm: 10 } }))).toEqual([2390, 1390]);
  });

  test('none runs past a step that is shallower than the stone', () => {
    const outline = [
      [0, 0],
      [3000, 0],
      [3000, 585],
      [1000, 585],
      [1000, 600],
      [0, 600],
      [0, 0],
    ];
    expect(lengths({ outline, sides: { 2: splash(), 3: splash(), 4: splash() } })).toEqual([2000, 1000]);
  });
});

test('joints part a splash with plain ends, and seams do not', () => {
  const job = { ...run({ 2: splash(600, { jointsMm: [2000, 500] }) }), seams: [{ side: 0, alongMm: 1500 }] };
  expect([lengths(job), polished(job)]).toEqual([
    [500, 1500, 1000],
    ['top', 'top', 'top'],
  ]);
});

test('an end is polished where it is stopped, or meets a polished or mitred side', () => {
  expect(polished(run({ 2: splash(100, { toMm: 2700 }) }))).toEqual(['top,left end']);
  expect(polished(run({ 2: splash(100, { fromMm: 0, toMm: 3000 }) }))).toEqual(['top']);
  expect(polished(run({ 1: { edge: 'mitre45' }, 2: splash(), 3: { edge: 'polished' } }))).toEqual([
    'right end,top,left end',
  ]);
});

test('stops and sockets count along the side as measured, whatever its neighbours are allowed', () => {
  const job = run({ 1: { allowanceMm: 30 }, 2: splash(600, { toMm: 2700, sockets: [socket(300)] }) });
  expect([lengths(job), socketsAt(pieceOf(job))]).toEqual([[2730], [2400]]);
});

test('a splash is priced between its stops, before any change at a corner', () => {
  const rows = takeOff(cutOf(run({ 1: splash(600), 2: splash(100, { toMm: 2000 }) })).parts);
  const total = (kind) => quantityOf(rows.filter((row) => row.kind === kind));
  expect([total('backsplash'), total('splashEdge')]).toEqual(['0.560', '2.680']);
});

describe('a socket, as seen from the room', () => {
  const details = splash(600, { sockets: [socket(300)] });

  test('is at the same end whichever way round the outline was drawn', () => {
    const clockwise = {
      outline: rectangle(3000, 600).reverse(),
      sides: { 1: splash(600, { sockets: [socket(2700)] }) },
    };
    expect([run({ 2: details }), clockwise].map((job) => socketsAt(pieceOf(job)))).toEqual([[2700], [2700]]);
  });

  test('changes ends when the piece is mirrored, and not when it is turned', () => {
    const piece = pieceOf(run({ 2: details }));
    expect([mirrorPiece, turnPiece].map((edit) => socketsAt(edited(piece, edit)))).toEqual([[300], [2700]]);
  });

  test('keeps its place on the wall when its strip gives way at a corner', () => {
    expect(socketsAt(pieceOf(run({ 2: details, 3: splash(700) })))).toEqual([2680]);
  });

  test('keeps its distance from its own end when the wall is measured again, and outlasts a change of finish', () => {
    const piece = pieceOf(run({ 2: splash(600) }));
    const { id } = piece.segments[2];
    const edits = [
      addSocket(id, { ...socket(400), fromEnd: true }),
      measureSide(id, 2500),
      setEdge(id, 'plain', 0),
      setEdge(id, 'backsplash', 600),
    ];
    expect(socketsAt(edited(piece, ...edits))).toEqual([400]);
  });
});

test.each([
  [{ jointsMm: [1500], sockets: [socket(1450)] }, 'Socket touches a joint of the back splash on side C.'],
  [{ sockets: [socket(70)] }, 'Socket reaches the edge of the back splash on side C.'],
  [{ sockets: [socket(500, 525)] }, 'Socket reaches the edge of the back splash on side C.'],
  [{ toMm: 2000, sockets: [socket(2500)] }, 'Socket reaches the edge of the back splash on side C.'],
  [{ sockets: [socket(500), socket(640)] }, 'Socket 2 touches socket 1 in the back splash on side C.'],
  [{ jointsMm: [3100] }, 'The joint at 3100 mm lies off the back splash on side C, or on another joint.'],
  [{ jointsMm: [900, 900] }, 'The joint at 900 mm lies off the back splash on side C, or on another joint.'],
  [{ toMm: 3200 }, 'The back splash on side C is stopped beyond the end of that side.'],
  [{ fromMm: 2000, toMm: 1000 }, 'The stops leave nothing of the back splash on side C.'],
])('%j is a fault', (details, message) =>
  expect(faultsOf(run({ 2: splash(600, details) }))).toEqual([message]),
);

describe('on a side with a pillar from 800 to 1200', () => {
  const notched = (details, allowanceMm?) => ({
    ...run({ 2: { ...splash(600, details), allowanceMm } }),
    measure: [{ notch: 2, alongMm: 800, widthMm: 400, depthMm: 150 }],
  });

  test.each([
    [{ toMm: 500 }, [500]],
    [{ toMm: 800 }, [800]],
    [{ toMm: 1000 }, [800, 130, 220]],
    [{ fromMm: 1200 }, [1800]],
    [{ jointsMm: [2000] }, [800, 130, 440, 130, 800, 1000]],
  ])('%j counts along the whole side', (details, wanted) => {
    expect([faultsOf(notched(details)), lengths(notched(details))]).toEqual([[], wanted]);
  });

  test('a stop at the pillar leaves no sliver in the fitting gap', () => {
    expect(lengths(notched({ toMm: 800 }, -3))).toEqual([797]);
  });

  test('a socket is cut in the strip that it falls on', () => {
    expect(socketsAt(pieceOf(notched({ sockets: [socket(950), socket(2000)] })))).toEqual([270, 1000]);
  });
});
