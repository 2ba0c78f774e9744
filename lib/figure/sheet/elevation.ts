import { boxOf, heightOf, widthOf, type Box } from '@/lib/geometry/box';
import { sum } from '@/lib/geometry/loop';
import { chordOf, fractionAt, line, type Span } from '@/lib/geometry/span';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { movePart, type Part, type PartCutout } from '@/lib/parts/part';
import { writeMm } from '@/lib/units/length';
import { joined } from '@/lib/units/text';

import { drawEdges } from '../core/edge-marks';
import { loopPath, spanOnScreen } from '../core/screen-spans';
import { toScreen, type Viewport } from '../core/viewport';
import { dimension, writeAny, writeRun } from '../labels/dimensions';
import { alongside, aroundPoint, HORIZONTAL, inOrder, VERTICAL } from '../labels/label-candidates';
import type { Labeller } from '../labels/labeller';
import { cutoutSizeText, TEXT } from '../labels/wording';

/** Between two sections, as a share of their whole length. */
const JOINT_GAP = 0.03;
const ROW = 20;
const MOST_SOCKET_ROWS = 3;
const LEADERS = [14, 28];

/** The splash or apron on one side: the sections of its first copy, and those of all copies. */
export type Elevation = { sections: Part[]; copies: Part[] };

export function elevationsOf({ parts }: CutPiece): Elevation[] {
  return [...new Set(parts.flatMap(({ side }) => side ?? []))].map((side) => {
    const copies = parts.filter((part) => part.side === side);
    return { copies, sections: copies.filter(({ copy }) => copy === 1) };
  });
}

/** The sections of a splash or an apron, moved apart from left to right. They come in order from their side's first corner. */
function sideBySide(parts: readonly Part[]): Part[] {
  const { role, side, run } = parts.at(0) ?? {};
  const anticlockwise = side && run && fractionAt(side, run.from) < fractionAt(side, run.to);
  const gap = JOINT_GAP * sum(parts, ({ box }) => widthOf(box));
  let left = 0;
  // From the room, an anticlockwise side runs to the left; from outside, to the right.
  return (anticlockwise === (role === 'splash') ? [...parts].reverse() : parts).map((part) => {
    const shift = left;
    left += widthOf(part.box) + gap;
    return movePart(part, ({ x, y }) => ({ x: x + shift, y }));
  });
}

export const elevationBox = (parts: readonly Part[]): Box =>
  boxOf(sideBySide(parts).flatMap(({ edges }) => edges));

const socketRows = (parts: readonly Part[]): number =>
  Math.min(MOST_SOCKET_ROWS, Math.max(0, ...parts.map(({ cutouts }) => cutouts.length)));

/** The points that the sockets' dimensions take up beneath the parts. */
export const roomBeneath = (parts: readonly Part[]): number => ROW * socketRows(parts);

function writeSocket(
  labeller: Labeller,
  view: Viewport,
  { box }: Part,
  { name, cutout, centre }: PartCutout,
): void {
  const foot = { x: centre.x, y: 0 };
  const fromEnd = writeMm(centre.x - box.minX);
  const gaps = Array.from({ length: MOST_SOCKET_ROWS }, (_, row) => 8 + row * ROW);
  const run = spanOnScreen(view, line({ x: box.minX, y: 0 }, foot));
  const distances = [`${fromEnd} to centre`, fromEnd].map((text) => [{ ...TEXT.strong, text }]);
  writeAny(labeller, distances, alongside(run, { gaps, ruled: 'witnessed' }));

  const [lower, upper] = [-1, 1].map((sign) => ({ x: centre.x, y: centre.y + (sign * cutout.depthMm) / 2 }));
  writeRun(
    labeller,
    spanOnScreen(view, line(foot, lower)),
    [{ ...TEXT.note, text: writeMm(lower.y) }],
    'dimension',
  );

  const [named, size] = [
    { ...TEXT.strong, text: name },
    { ...TEXT.note, text: cutoutSizeText(cutout) },
  ];
  const [right, left] = [1, -1].map((sign) =>
    toScreen(view, { ...centre, x: centre.x + (sign * cutout.widthMm) / 2 }),
  );
  const close = { gaps: [3], leaderFrom: Infinity, fan: 1 };
  const candidates = inOrder(
    aroundPoint(toScreen(view, upper), VERTICAL, close),
    aroundPoint(right, HORIZONTAL, close),
    aroundPoint(left, { x: -1, y: 0 }, close),
    aroundPoint(toScreen(view, upper), VERTICAL, { gaps: LEADERS, leaderFrom: 0, fan: 3, free: true }),
  );
  writeAny(labeller, [[named, size], [named]], candidates);
}

/** A splash as seen from the room, or an apron from outside, with its sizes as cut. */
export function drawElevation(
  labeller: Labeller,
  view: Viewport,
  parts: readonly Part[],
  sizes = true,
): void {
  const sections = sideBySide(parts);
  for (const part of sections)
    [part.edges, ...part.cutouts.map(({ loop }) => loop)].forEach((loop, index) => {
      const edges = loop.map((edge) => spanOnScreen(view, edge));
      labeller.pen.add(index === 0 ? 'face' : 'opening', loopPath(edges));
      drawEdges(labeller.pen, edges);
      for (const edge of edges) labeller.addOutline(edge, 2);
    });
  if (!sizes) return;

  const writeLength = (span: Span, name?: string | false, style = TEXT.measured): boolean => {
    const label = [{ ...style, text: joined(' · ', name, writeMm(chordOf(span))) }];
    return dimension(labeller, spanOnScreen(view, span), [label], {
      rows: [9, 9 + ROW],
      leaders: LEADERS,
      witnessed: true,
    });
  };
  for (const part of sections) {
    const { minX, maxX, maxY } = part.box;
    writeLength(line({ x: maxX, y: maxY }, { x: minX, y: maxY }), sections.length > 1 && part.number);
    if (part === sections[0]) writeLength(line({ x: minX, y: maxY }, { x: minX, y: 0 }));
    // An end that is mitred only part of the way down.
    for (const edge of part.edges)
      if (edge.finish === 'mitre45' && edge.from.x === edge.to.x && chordOf(edge) < heightOf(part.box))
        writeLength(edge, 'Mitre', TEXT.strong);
    for (const socket of [...part.cutouts].sort((a, b) => a.centre.x - b.centre.x))
      writeSocket(labeller, view, part, socket);
  }
}
