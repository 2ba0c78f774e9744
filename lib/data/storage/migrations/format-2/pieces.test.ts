import { readFileSync } from 'node:fs';

import { distance } from '@/lib/geometry/point';
import type { Span } from '@/lib/geometry/span';
import { pieceSchema } from '@/lib/model/piece';
import { cutPiece } from '@/lib/parts/cut-piece';

import { migrate } from '../chain';

/** The start of an edge and its sweep. */
type RecordedEdge = [x: number, y: number, sweep: number, finish?: string];
type Recorded = {
  made: string;
  fixed: boolean;
  honoured: boolean;
  faults: string[];
  piece: any;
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
 * No side of these was a guess, yet the rules and not the measurements chose which corners gave, and the choice
 * hung on a corner notch or a split. In 250 a seam cut off a 3 mm sliver.
 */
const LEFT_TO_THE_RULES = [12, 87, 176, 250, 278, 313, 370].map((number) => `Piece ${number}`);
const exact = corpus.filter(
  ({ recorded: { fixed, honoured, faults }, piece }) =>
    fixed && honoured && faults.length === 0 && !LEFT_TO_THE_RULES.includes(piece.name),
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

test('a piece whose measurements fixed its shape and were honoured has the same parts, under the same keys', () => {
  expect(exact.length).toBeGreaterThan(200);
  const sameTops = ({ recorded, cut }: Case) =>
    cut.parts.filter(({ role }) => role === 'top').length === recorded.parts.length &&
    recorded.parts.every(({ key, edges, cutouts }) => {
      const part = cut.parts.find((each) => each.key === key);
      const loopOf = (id: string) => part?.cutouts.find(({ cutout }) => cutout.id === id)?.loop;
      return sameLoop(edges, part?.edges) && cutouts.every(({ id, loop }) => sameLoop(loop, loopOf(id)));
    });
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
