import { array, assert, property } from 'fast-check';

import { jobDxfs, layerName } from '@/lib/documents/dxf';
import { copyPiece, mirrorPiece, turnPiece } from '@/lib/drawing/edits/whole-piece';
import { encloses } from '@/lib/geometry/contact';
import { around, signedArea, sum } from '@/lib/geometry/loop';
import { distance } from '@/lib/geometry/point';
import { chordOf, lengthOf, pointAt } from '@/lib/geometry/span';
import { edited } from '@/testing/jobs';
import { anyRecipe, cook } from '@/testing/random-pieces';
import { readDxf } from '@/testing/read-dxf';

import { partsOf } from './cut-list';
import { cutPiece, topsOf } from './cut-piece';
import { sameStone } from './stone';
import { takeOff } from './take-off';

const STONE = { material: 'Carrara', thicknessMm: 20 };
const SHAPING = [
  'length',
  'angle',
  'curve',
  'allowance',
  'treatment',
  'cutout',
  'seam',
  'seam',
  'cornerSeam',
  'notch',
  'mirror',
  'turn',
];
const WORK = [
  'edge',
  'profile',
  'drop',
  'drop',
  'socket',
  'socket',
  'joint',
  'stop',
  'splashStone',
  'stone',
  'quantity',
  'extra',
  'oval',
];
const soundPiece = anyRecipe([...SHAPING, ...WORK], 20).map((recipe) =>
  cook(recipe, (piece) => cutPiece(piece, STONE).faults.length === 0),
);

const loopsOf = ({ edges, cutouts }) => [edges, ...cutouts.map(({ loop }) => loop)];

/** Each edge of each splash and apron, with its middle counted from the left end or from the right. */
const elevations = (piece, from: 'left' | 'right') =>
  cutPiece(piece, STONE)
    .parts.filter(({ role }) => role !== 'top')
    .map((part) =>
      loopsOf(part)
        .flat()
        .map((edge) => {
          const { x, y } = pointAt(edge, 0.5);
          const figures = [from === 'left' ? x : part.box.maxX - x, y, lengthOf(edge)];
          return [part.number, edge.finish, ...figures.map((mm) => (mm + 0.0012).toFixed(1))].join();
        })
        .sort(),
    );

const quantities = (piece, write = (amount) => amount) =>
  Object.fromEntries(takeOff(cutPiece(piece, STONE).parts).map(({ key, amount }) => [key, write(amount)]));

test('parts are closed, with no zero-length edge and a key each; the tops sum to the whole and hold each cut-out once', () => {
  assert(
    property(soundPiece, (piece) => {
      const cut = cutPiece(piece, STONE);
      const tops = topsOf(cut);
      expect(tops).toHaveLength(piece.seams.length + 1);
      expect(new Set(cut.parts.map(({ key }) => key)).size).toBe(cut.parts.length);
      for (const loop of cut.parts.flatMap(loopsOf)) {
        expect(signedArea(loop)).toBeGreaterThan(0);
        expect(Math.min(...loop.map(chordOf))).toBeGreaterThan(0.005);
        expect(
          Math.max(...loop.map(({ to }, index) => distance(to, around(loop, index, 1).from))),
        ).toBeLessThan(1e-7);
      }
      expect(sum(tops, ({ edges }) => signedArea(edges))).toBeCloseTo(signedArea(cut.edges), 0);
      for (const placed of cut.cutouts) {
        const holders = tops.filter((part) => part.cutouts.includes(placed));
        expect(holders).toHaveLength(1);
        expect(placed.loop.every(({ from }) => encloses(holders[0].edges, from))).toBe(true);
      }
    }),
  );
});

test('mirroring a piece mirrors its splashes, sockets and aprons, and changes no quantity', () => {
  const seen = new Set<string>();
  assert(
    property(soundPiece, (piece) => {
      const mirrored = edited(piece, mirrorPiece);
      expect(cutPiece(mirrored, STONE).faults).toEqual([]);
      expect(elevations(mirrored, 'right')).toEqual(elevations(piece, 'left'));
      expect(quantities(mirrored)).toEqual(quantities(piece, (amount) => expect.closeTo(amount, 5)));
      for (const { role, cutouts } of cutPiece(piece, STONE).parts) seen.add(cutouts[0]?.cutout.kind ?? role);
    }),
  );
  expect([...seen]).toEqual(expect.arrayContaining(['splash', 'socket', 'apron']));
});

test('turning or copying a piece leaves its splashes, sockets and aprons as they are', () => {
  assert(
    property(soundPiece, (piece) => {
      for (const same of [turnPiece, copyPiece('Copy')].map((edit) => edited(piece, edit))) {
        expect(elevations(same, 'left')).toEqual(elevations(piece, 'left'));
        expect(quantities(same)).toEqual(quantities(piece, (amount) => expect.closeTo(amount, 5)));
      }
    }),
  );
});

test('every part is in exactly one DXF: that of its stone', () => {
  assert(
    property(array(soundPiece, { minLength: 1, maxLength: 3 }), (pieces) => {
      const [parts, files] = [partsOf({ ...STONE, pieces }), jobDxfs({ ...STONE, pieces })];
      for (const part of parts)
        expect(files.filter(({ stone }) => sameStone(stone, part.stone))).toHaveLength(1);
      for (const { stone, text } of files) {
        const wanted = {};
        for (const part of parts.filter((each) => sameStone(each.stone, stone)))
          (wanted[part.role === 'splash' ? 'BACKSPLASH' : layerName(part)] ??= []).push(
            ...loopsOf(part).flat(),
          );
        const lengths = (layers, write) =>
          Object.entries(layers).map(([name, spans]) => [name, spans.length, write(sum(spans, lengthOf))]);
        expect(lengths(readDxf(text), Number)).toEqual(lengths(wanted, (mm) => expect.closeTo(mm, 3)));
      }
    }),
    { numRuns: 30 },
  );
});
