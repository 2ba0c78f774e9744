import { SPLASH_LAYER } from '@/lib/documents/dxf';
import { alongWall, fromFirstCorner, wholeOf } from '@/lib/drawing/along';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { boxOf, heightOf, middleOf, widthOf } from '@/lib/geometry/box';
import { lengthOf, pointAt, type Span } from '@/lib/geometry/span';
import type { CutPiece } from '@/lib/parts/cut-piece';
import { byStone, type Part } from '@/lib/parts/part';

import type { Measure } from './measure-dxf';

/** `ends` are distances from its wall's first corner, before any change at a corner. */
type Strip = { wall: SolvedSide; ends: number[]; measures: Measure[] };

/** Nearer than this to a corner, what a stop leaves of a strip may be covered by its neighbour. */
const CORNER_MM = 35;

/** The file does not say where a strip stands. Its left end is taken from the app, and the rest is measured from there. */
function measureStrip({ side, run, remarks, cutouts }: Required<Part>, spans: Span[]): Strip {
  const [wall, box] = [wholeOf(side), boxOf(spans.slice(0, 4))];
  const [leftMm, rightMm] = ['Left', 'Right'].map((end) => {
    const [, mm = 0, way] = new RegExp(`${end} end already (\\S+) (short|long)`).exec(remarks.join()) ?? [];
    return Number(mm) * (way === 'long' ? -1 : 1);
  });
  const onWall = (x: number): number =>
    alongWall(wall, pointAt(run, 1 - (x - box.minX + leftMm) / lengthOf(run)));
  const sockets = (wall.segment.splash?.sockets ?? []).flatMap((socket): Measure[] => {
    const first = 4 * (cutouts.findIndex(({ cutout }) => cutout.id === socket.id) + 1);
    if (first === 0) return [];
    const hole = boxOf(spans.slice(first, first + 4));
    return [
      ['a socket’s distance', fromFirstCorner(wall, socket), onWall(middleOf(hole).x)],
      ['a socket’s bottom', socket.aboveMm, hole.minY - box.minY],
      ['a socket’s width', socket.widthMm, widthOf(hole)],
      ['a socket’s height', socket.heightMm, heightOf(hole)],
    ];
  });
  return {
    wall,
    ends: [box.minX - leftMm, box.maxX + rightMm].map(onWall),
    measures: [['a splash’s height', side.segment.backsplashHeightMm ?? 0, heightOf(box)], ...sockets],
  };
}

function measureWall({ edges, notched }: CutPiece, wall: SolvedSide, strips: Strip[]): Measure[] {
  const { start, end, joints = [], sockets = [] } = wall.segment.splash ?? {};
  const [ends, measures] = [strips.flatMap((strip) => strip.ends), strips.flatMap((strip) => strip.measures)];
  measures.push([
    'sockets',
    sockets.length,
    measures.filter(([what]) => what === 'a socket’s distance').length,
    0,
  ]);
  for (const joint of joints) {
    const mm = fromFirstCorner(wall, joint);
    const [one, other] = [...ends].sort((a, b) => Math.abs(a - mm) - Math.abs(b - mm));
    measures.push(['a splash’s joint', mm, one], ['a splash’s joint', mm, other]);
  }
  const ids = notched.edges.filter((edge) => wholeOf(edge) === wall).map(({ segment }) => segment.id);
  const splashed = edges
    .filter(({ finish, origin }) => finish === 'backsplash' && ids.includes(origin.id))
    .map(({ from, to }) => [from, to].map((point) => alongWall(wall, point)));
  for (const [stop, outermost] of [
    [start, Math.min],
    [end, Math.max],
  ] as const) {
    if (!stop) continue;
    const mm = fromFirstCorner(wall, stop);
    const onStrip = splashed.some(
      (span) => mm > Math.min(...span) + CORNER_MM && mm < Math.max(...span) - CORNER_MM,
    );
    measures.push(['a stop', mm, outermost(...ends, ...(onStrip ? [] : [mm]))]);
  }
  return measures;
}

/** The splashes of a stone share one layer, in the order of their numbers: four lines each, and four for each socket. */
export function measureSplashes(cut: CutPiece, files: Record<string, Span[]>[]): Measure[] {
  const strips = byStone(cut.parts).flatMap(({ parts }, index) => {
    const layer = [...(files[index][SPLASH_LAYER] ?? [])];
    return parts
      .filter(({ role }) => role === 'splash')
      .flatMap((part) => {
        const spans = layer.splice(0, 4 + 4 * part.cutouts.length);
        return part.copy === 1 ? measureStrip(part as Required<Part>, spans) : [];
      });
  });
  return [...new Set(strips.map(({ wall }) => wall))].flatMap((wall) =>
    measureWall(
      cut,
      wall,
      strips.filter((strip) => strip.wall === wall),
    ),
  );
}
