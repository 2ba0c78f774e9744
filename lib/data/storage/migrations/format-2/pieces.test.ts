import { readFileSync } from 'node:fs';

import { distance } from '@/lib/geometry/point';
import type { Span } from '@/lib/geometry/span';
import { pieceSchema } from '@/lib/model/piece';
import { cutPiece } from '@/lib/parts/cut-piece';
import { doubtsOf } from '@/lib/parts/doubts';

import { migrate } from '../chain';
import type { OldPiece } from './old-lengths';

/** The start of an edge and its sweep. */
type RecordedEdge = [x: number, y: number, sweep: number, finish?: string];
type Recorded = {
  made: string;
  fixed: boolean;
  honoured: boolean;
  faults: string[];
  piece: OldPiece;
  parts: { key: string; edges: RecordedEdge[]; cutouts: { id: string; loop: RecordedEdge[] }[] }[];
  splashes: { key: string; sideMm: number; lengthMm: number; heightMm: number }[];
};

const THICKNESS_MM = 20;
const EMPTY_PROJECT = {
  thicknessMm: THICKNESS_MM,
  slabPhotos: [],
  quoteLines: [],
  drawingRevision: 0,
  deliveries: [],
};

// Recorded from release 1.0. If a change breaks these tests, migrate the data and leave the fixture alone.
const corpus = readFileSync('testing/fixtures/pieces-format-1.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((text) => {
    const recorded: Recorded = JSON.parse(text);
    const project = { ...EMPTY_PROJECT, pieces: [JSON.parse(text).piece] };
    const piece = pieceSchema.parse((migrate('project:p', 1, project) as typeof project).pieces[0]);
    return { recorded, piece, cut: cutPiece(piece, { thicknessMm: THICKNESS_MM }) };
  });
/**
 * In 12, 87, 278 and 370 nothing was listed as a guess, yet the measurements left corners free, and the old solver's
 * ties between a notch and its walls chose among them. In 176 and 250 a seam within 5 mm of a notch now snaps to it.
 */
const DIFFERENT = [12, 87, 176, 250, 278, 370].map((number) => `Piece ${number}`);
const exact = corpus.filter(
  ({ recorded: { fixed, honoured, faults }, piece }) =>
    fixed && honoured && faults.length === 0 && !DIFFERENT.includes(piece.name),
);

type Case = (typeof corpus)[number];

const failing = (cases: Case[], holds: (each: Case) => boolean) =>
  cases.filter((each) => !holds(each)).map(({ piece, recorded }) => `${piece.name}: ${recorded.made}`);

const sameLoop = (recorded: RecordedEdge[], edges: (Span & { finish?: string })[] = []) =>
  recorded.length === edges.length &&
  recorded.every(([x, y, sweep, finish]) =>
    edges.some(
      (edge) =>
        distance(edge.from, { x, y }) <= 0.05 &&
        Math.abs(edge.sweep - sweep) < 1e-3 &&
        (!finish || edge.finish === finish),
    ),
  );

const sameTops = ({ recorded, cut }: Case) =>
  cut.parts.filter(({ role }) => role === 'top').length === recorded.parts.length &&
  recorded.parts.every(({ key, edges, cutouts }) => {
    const part = cut.parts.find((each) => each.key === key);
    const loopOf = (id: string) => part?.cutouts.find(({ cutout }) => cutout.id === id)?.loop;
    return sameLoop(edges, part?.edges) && cutouts.every(({ id, loop }) => sameLoop(loop, loopOf(id)));
  });

test('no piece that could be cut opens otherwise without a fault or a doubt', () => {
  const warned = ({ cut }: Case) => doubtsOf(cut).some(({ kind }) => kind === 'may-have-changed');
  const sound = corpus.filter(({ recorded }) => recorded.faults.length === 0);
  // 155 closes a gap of 1 mm, which is within tolerance, at the other end of its notched side.
  expect(failing(sound, (each) => sameTops(each) || warned(each) || each.cut.faults.length > 0)).toEqual([
    expect.stringMatching(/^Piece 155:/),
  ]);
  expect(
    failing(
      corpus.filter(({ piece }) => DIFFERENT.includes(piece.name)),
      warned,
    ),
  ).toEqual([]);
  expect(
    corpus
      .filter(
        ({ recorded }) =>
          !/angle|legs|diagonal|seam/.test(recorded.made) || !/notch|bump/.test(recorded.made),
      )
      .some(warned),
  ).toBe(false);
});

test('a piece whose measurements fixed its shape and were honoured has the same parts, under the same keys', () => {
  expect(exact.length).toBeGreaterThan(200);
  expect(failing(exact, sameTops)).toEqual([]);
});

test('its splashes keep their keys and heights, and differ only at their corners', () => {
  const sameSplashes = ({ recorded, cut }: Case) =>
    recorded.splashes.every(({ key, sideMm, heightMm }) => {
      const box = cut.parts.find((part) => part.key === key)?.box;
      const cornersMm = recorded.splashes.length > 1 ? 2 * THICKNESS_MM : 0;
      if (!box) return sideMm <= cornersMm + 1;
      return box.maxY - box.minY === heightMm && Math.abs(box.maxX - box.minX - sideMm) <= cornersMm + 0.05;
    });
  expect(failing(exact, sameSplashes)).toEqual([]);
});

test('a piece that was open stays at fault', () => {
  const open = corpus.filter(({ recorded }) => recorded.faults.some((kind) => /open|gap/.test(kind)));
  expect(open.length).toBeGreaterThan(5);
  expect(failing(open, ({ cut }) => cut.faults.length > 0)).toEqual([]);
});

/** Every typed length and angle in a record. */
const figuresIn = (value: unknown, field = ''): number[] => {
  if (typeof value === 'number') return /Mm$|^degrees$|^\d$/.test(field) ? [value] : [];
  return value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, each]) => figuresIn(each, key))
    : [];
};

test('every entry is kept; an overall length over sides that stay apart is kept in their lengths', () => {
  const keepsEntries = ({ recorded: { piece: old }, piece }: Case) => {
    const kept = figuresIn(piece);
    const apart = piece.segments.length > 4 && old.diagonals.filter(({ overall }) => !overall);
    const entries = figuresIn([old.segments, apart || old.diagonals, old.cutouts]);
    return entries.every((figure) => kept.includes(figure)) && piece.seams.length === old.seams.length;
  };
  expect(failing(corpus, keepsEntries)).toEqual([]);
});

test('a notch becomes a notch, unless it has an angle, a diagonal or a curve of its own, or makes a step in its wall', () => {
  const SIDES = { rectangle: 4, 'l-shape': 6, 'u-shape': 8, polygon: 6 };
  const single = corpus.filter(({ recorded: { made, piece } }) => {
    const added = piece.segments.length - SIDES[made.split(',')[0]];
    return (
      /notch|bump/.test(made) &&
      !/split|drag|delete|notch (angle|diagonal).*copy/.test(made) &&
      added === (/corner notch/.test(made) ? 2 : 4)
    );
  });
  const converted = ({ recorded: { piece: old }, piece }: Case) => {
    const sides = old.segments.filter(({ followsId }) => followsId);
    const corners =
      sides.length === 2 ? [...sides, old.segments.find(({ id }) => id === sides[0].followsId)] : sides;
    const measured = ({ id, cornerAngle }) =>
      cornerAngle || old.diagonals.some(({ overall, cornerIds }) => !overall && cornerIds.includes(id));
    const curved = old.segments.some(
      (side) => side.curved && sides.some(({ id, followsId }) => [id, followsId].includes(side.id)),
    );
    const stepped =
      sides[2]?.measuredMm && sides[0].measuredMm && sides[2].measuredMm !== sides[0].measuredMm;
    return piece.notches.length === (corners.some(measured) || curved || stepped ? 0 : 1);
  };
  expect(single.length).toBeGreaterThan(50);
  expect(failing(single, converted)).toEqual([]);
});

test('a confirmed corner stays confirmed, and no other gap is taken as confirmed', () => {
  const confirmed = ({ recorded }: Case) => recorded.made.includes('confirm corner');
  expect(exact.filter(confirmed).length).toBeGreaterThan(5);
  expect(failing(exact.filter(confirmed), ({ cut }) => cut.faults.length === 0)).toEqual([]);

  const wide = corpus.filter((each) => !confirmed(each) && (each.cut.outline.freeing?.gapMm ?? 0) > 60);
  expect(wide.length).toBeGreaterThan(2);
  expect(failing(wide, ({ cut }) => cut.faults.some(({ kind }) => kind === 'freed-gap'))).toEqual([]);
});

test('a piece that could be cut has no new fault but such a gap', () => {
  expect(failing(exact, ({ cut }) => cut.faults.every(({ kind }) => kind === 'freed-gap'))).toEqual([]);
});
