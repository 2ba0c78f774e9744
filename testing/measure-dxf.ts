import { jobDxfs, layerName } from '@/lib/documents/dxf';
import { degreesOf } from '@/lib/drawing/drawn';
import type { SolvedSide } from '@/lib/drawing/shapes';
import { zeroOf } from '@/lib/drawing/station';
import { boxOf, heightOf, middleOf, widthOf, type Box } from '@/lib/geometry/box';
import { distanceTo } from '@/lib/geometry/contact';
import { around, best } from '@/lib/geometry/loop';
import {
  advance,
  bearing,
  cross,
  distance,
  dot,
  midpoint,
  minus,
  plus,
  toDegrees,
  towards,
  type Point,
} from '@/lib/geometry/point';
import { centreOf, chordOf, line, moveSpan, pointAt, radiusOf, riseOf, type Span } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';
import { topsOf, type CutPiece } from '@/lib/parts/cut-piece';
import type { Part } from '@/lib/parts/part';

import { measureSplashes } from './measure-splashes';
import { readDxf } from './read-dxf';

/** What was entered, what the file has, and how far apart they may be. */
export type Measure = [what: string, entered: number, found: number, tolerance?: number];
type Entity = Span & { kind: string; id: string };

/** A DXF has no names, so each entity of a top is laid back on the plan and named after the edge that it lies on. */
function topEntities(top: Part, layer: Span[], measures: Measure[]): Entity[] {
  const [box, edges] = [boxOf(layer), [...top.edges, ...top.cutouts.flatMap(({ loop }) => loop)]];
  const shift = { x: top.box.minX - box.minX, y: top.box.minY - box.minY };
  const spans = layer.map((span) => moveSpan(span, (point) => plus(point, shift)));
  measures.push(['entities', edges.length, spans.length, 0]);
  return edges.map((edge) => {
    const span = best(spans, (each) => -distance(pointAt(each, 0.5), pointAt(edge, 0.5))) as Span;
    for (const end of [span.from, span.to]) {
      const gaps = spans.flatMap((other) =>
        other === span ? [] : [distance(other.from, end), distance(other.to, end)],
      );
      measures.push(['a joint', 0, Math.min(...gaps), 0.05]);
    }
    return { ...span, ...edge.origin };
  });
}

/** The corners as measured are not in the file. They are taken from the app, and every cut edge is held against them. */
function measureOutline(
  { piece, outline: { sides, winding }, notched, sides: finished }: CutPiece,
  entities: Entity[],
): Measure[] {
  const measures: Measure[] = [];
  const cornerAt = (id: string): Point => (sides.find(({ segment }) => segment.id === id) as SolvedSide).from;
  piece.segments.forEach(({ measuredMm, radiusMm, riseMm, runDepthMm, cornerAngle }, index) => {
    const side = sides[index];
    if (measuredMm) measures.push([`side ${side.letter}`, measuredMm, chordOf(side)]);
    if (radiusMm) measures.push([`radius ${side.letter}`, radiusMm, radiusOf(side)]);
    if (riseMm) measures.push([`rise ${side.letter}`, riseMm, riseOf(side)]);
    if (runDepthMm) {
      const back = advance(midpoint(side.from, side.to), side.outward, -runDepthMm);
      measures.push([
        `depth ${side.letter}`,
        0,
        Math.min(...sides.map(({ from, to }) => distanceTo(line(from, to), back))),
        3,
      ]);
    }
    if (!cornerAngle) return;
    const inside =
      winding * (bearing(side.from, around(sides, index, -1).from) - bearing(side.from, side.to));
    measures.push([
      `corner ${side.cornerName}`,
      degreesOf(cornerAngle),
      (toDegrees(inside) + 720) % 360,
      0.3,
    ]);
  });
  for (const { cornerIds, measuredMm } of piece.diagonals)
    measures.push(['a diagonal', measuredMm, distance(cornerAt(cornerIds[0]), cornerAt(cornerIds[1])), 3]);

  for (const [index, side] of notched.edges.entries()) {
    const { id, allowanceMm = 0, cornerTreatment } = side.segment;
    const outside = (point: Point): number =>
      side.sweep
        ? (distance(centreOf(side), point) - radiusOf(side)) * Math.sign(side.sweep * winding)
        : -winding * cross(towards(side.from, side.to), minus(point, side.from));
    if (cornerTreatment?.kind === 'chamfer') {
      // A seam may have parted it, so each leg is taken to the end that lies furthest along its side.
      const ends = entities.flatMap((each) =>
        each.id === id && each.kind === 'corner' ? [each.from, each.to] : [],
      );
      const corner = finished[index].from;
      for (const far of [around(finished, index, -1).from, finished[index].to]) {
        const legs = ends.map((end) => dot(towards(corner, far), minus(end, corner)));
        measures.push([`chamfer ${side.cornerName}`, cornerTreatment.sizeMm, Math.max(...legs)]);
      }
    }
    for (const entity of entities.filter((each) => each.id === id)) {
      if (entity.kind === 'side')
        for (const part of [0, 0.5, 1])
          measures.push([`allowance ${side.letter}`, allowanceMm, outside(pointAt(entity, part))]);
      else if (cornerTreatment?.kind === 'radius' && entity.sweep)
        measures.push([`radius ${side.cornerName}`, cornerTreatment.sizeMm, radiusOf(entity)]);
    }
  }
  return measures;
}

function measurePlaces({ piece, outline, notched, seams }: CutPiece, entities: Entity[]): Measure[] {
  const sideOf = (id: string): SolvedSide =>
    notched.references.find(({ segment }) => segment.id === id) as SolvedSide;
  const boxFrom = (station: Station, spans: Span[]): Box => {
    const way = towards(sideOf(station.sideId).from, sideOf(station.lastSideId ?? station.sideId).to);
    const [zero, sign] = [zeroOf(notched.references, station), station.fromEnd ? -1 : 1];
    const local = (point: Point): Point => ({
      x: sign * dot(way, minus(point, zero)),
      y: outline.winding * cross(way, minus(point, zero)),
    });
    return boxOf(
      spans.map((span) => ({ ...moveSpan(span, local), sweep: span.sweep * sign * outline.winding })),
    );
  };
  const notches = piece.notches.flatMap((notch): Measure[] => {
    const edges = notch.edges.slice(0, 3).map(({ id }) => sideOf(id));
    if (notch.kind === 'corner') {
      const corner = sideOf(notch.sideId).from;
      return [
        ['a corner notch', notch.beforeMm, distance(corner, edges[0].from)],
        ['a corner notch', notch.afterMm, distance(corner, edges[1].to)],
      ];
    }
    const [near, , far] = notch.fromEnd ? edges.reverse() : edges;
    const box = boxFrom(notch, edges);
    return [
      ['a notch’s distance', notch.guessed.includes('alongMm') ? box.minX : notch.alongMm, box.minX],
      ['a notch’s width', notch.widthMm, widthOf(box)],
      ['a notch’s mouth', 0, notch.kind === 'notch' ? box.minY : box.maxY],
      ['a notch’s depth', notch.depthMm, chordOf(near)],
      ['a notch’s far depth', notch.farDepthMm ?? notch.depthMm, chordOf(far)],
    ];
  });
  const cutouts = piece.cutouts.flatMap((cutout): Measure[] => {
    const box = boxFrom(
      cutout,
      entities.filter(({ id }) => id === cutout.id),
    );
    return [
      ['a cut-out’s distance', cutout.alongMm, middleOf(box).x],
      ['a cut-out’s setback', cutout.setbackMm, cutout.kind === 'hole' ? middleOf(box).y : box.minY],
      ['a cut-out’s width', cutout.widthMm, widthOf(box)],
      ['a cut-out’s depth', cutout.depthMm, heightOf(box)],
    ];
  });
  const cuts = piece.seams.flatMap((seam): Measure[] => {
    const box = boxFrom(
      seam,
      entities.filter(({ id }) => id === seam.id),
    );
    const corner = seams.find((placed) => placed.seam === seam)?.corner;
    return [
      ['a seam’s skew', 0, widthOf(box)],
      corner
        ? [
            'a seam’s corner',
            seam.alongMm,
            boxFrom(seam, [{ from: corner, to: corner, sweep: 0 }]).minX,
            5.01,
          ]
        : ['a seam’s distance', seam.alongMm, box.minX],
    ];
  });
  return [...notches, ...cutouts, ...cuts];
}

const measureDrops = ({ parts }: CutPiece, files: Record<string, Span[]>[]): Measure[] =>
  parts
    .filter(({ role }) => role === 'apron')
    .map((part) => [
      'a drop',
      part.side?.segment.dropMm ?? 0,
      heightOf(boxOf(files.flatMap((file) => file[layerName(part)] ?? []))),
    ]);

/** Writes a piece's DXF, reads it with an independent reader, and lists each entry that the file misses. */
export function missesInDxf(cut: CutPiece): string[] {
  const files = jobDxfs({ ...cut.stone, pieces: [cut.piece] }).map(({ text }) => readDxf(text));
  const measures: Measure[] = [];
  const entities = topsOf(cut).flatMap((top) => topEntities(top, files[0][layerName(top)], measures));
  measures.push(
    ...measureOutline(cut, entities),
    ...measurePlaces(cut, entities),
    ...measureDrops(cut, files),
    ...measureSplashes(cut, files),
  );
  return measures
    .filter(([, entered, found, tolerance = 1]) => !(Math.abs(found - entered) <= tolerance + 1e-3))
    .map(([what, entered, found]) => `${what}: ${found} for ${entered}`);
}
