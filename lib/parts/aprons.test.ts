import { curveSide } from '@/lib/drawing/edits/curve';
import { setEdge } from '@/lib/drawing/edits/finishes';
import { measureSide } from '@/lib/drawing/edits/measure';
import { lengthOf } from '@/lib/geometry/span';
import { cutOf, faultsOf, L_OUTLINE, sizesOf } from '@/testing/cut-jobs';
import { edited, pieceOf, rectangle } from '@/testing/jobs';

import { cutPiece } from './cut-piece';

const drop = (dropMm) => ({ edge: 'mitre45', dropMm });
const island = (sides, more = {}) => ({ outline: rectangle(2200, 1000), sides, ...more });
const aprons = ({ parts }) => parts.filter(({ role }) => role === 'apron');
const edgesOf = ({ edges }) => edges.map((edge) => `${edge.name} ${edge.finish} ${lengthOf(edge)}`);

test('a leg is mitred as far down as its neighbour reaches, and stands on a plain foot', () => {
  const [apron, leg] = aprons(cutOf(island({ 0: drop(60), 1: drop(900), 2: { edge: 'polished' } })));
  expect([apron.name, leg.name]).toEqual(['Top apron A', 'Top leg B']);
  expect(edgesOf(apron)).toEqual([
    'foot polished 2200',
    'right end mitre45 60',
    'top mitre45 2200',
    'left end plain 60',
  ]);
  expect(edgesOf(leg)).toEqual([
    'foot plain 1000',
    'right end polished 900',
    'top mitre45 1000',
    'left end mitre45 60',
    'left end polished 840',
  ]);
});

test('an apron becomes a leg at 300 mm', () => {
  expect([299, 300].map((mm) => aprons(cutOf(island({ 0: drop(mm) })))[0].edges[0].finish)).toEqual([
    'polished',
    'plain',
  ]);
});

test('an apron is as long as its finished side, is parted at a seam, and follows a new length', () => {
  const piece = pieceOf(
    island(
      { 0: drop(60), 1: { edge: 'polished', allowanceMm: 30 } },
      { seams: [{ side: 2, alongMm: 1500 }] },
    ),
  );
  const [before, after] = [piece, edited(piece, measureSide(piece.segments[0].id, 2400))].map((each) =>
    aprons(cutPiece(each, { thicknessMm: 20 })),
  );
  expect([sizesOf(before), sizesOf(after)]).toEqual([
    [
      [700, 60],
      [1530, 60],
    ],
    [
      [900, 60],
      [1530, 60],
    ],
  ]);
  expect(after.map(({ key }) => key)).toEqual(before.map(({ key }) => key));
  expect(before.map(({ edges }) => edges[1].finish)).toEqual(['plain', 'polished']);
});

test('at an inside corner the ends are plain, and left to the shop', () => {
  const made = aprons(cutOf({ outline: L_OUTLINE, sides: { 2: drop(60), 3: drop(60) } }));
  expect(made.map(({ remarks }) => remarks)).toEqual([
    ['Inside corner: fit the right end in the shop'],
    ['Inside corner: fit the left end in the shop'],
  ]);
  expect([made[0].edges[1].finish, made[1].edges[3].finish]).toEqual(['plain', 'plain']);
});

test('a drop that does not fit is named, and kept', () => {
  expect(faultsOf(island({ 0: drop(20) }))).toEqual([
    'The drop of 20 mm on side A must be more than the stone’s thickness, 20 mm.',
  ]);
  expect(faultsOf(island({ 0: drop(60) }, { corners: { 1: { radiusMm: 10 } } }))).toEqual([
    expect.stringContaining('side A needs a sharp corner'),
  ]);
  expect(() => pieceOf(island({ 0: { ...drop(60), radiusMm: 5000 } }))).toThrow('side A is curved');
  expect(() => pieceOf(island({ 0: { edge: 'polished', dropMm: 60 } }))).toThrow('Side A is not mitred');
  const piece = pieceOf(island({ 0: drop(60) }));
  expect(cutPiece(edited(piece, curveSide(piece.segments[0].id)), { thicknessMm: 20 }).faults).toMatchObject([
    { kind: 'drop-on-arc' },
  ]);
});

test('a drop goes with the mitre', () => {
  const piece = pieceOf(island({ 0: drop(60) }));
  expect(edited(piece, setEdge(piece.segments[0].id, 'polished', 0)).segments[0].dropMm).toBeUndefined();
});
