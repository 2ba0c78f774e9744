import type { CutSide, PlacedCutout } from '@/lib/drawing/shapes';
import { EDGE_NAMES } from '@/lib/figure/core/edge-marks';
import { datumOf, setbackFrom, stationOn } from '@/lib/figure/labels/cutout-position';
import {
  bracketed,
  cornerText,
  cutoutSizeText,
  finishedAngle,
  isRound,
  named,
  numbersOf,
  overallText,
  radiusText,
  sideWorkText,
} from '@/lib/figure/labels/wording';
import type { Table } from '@/lib/figure/sheet/tables';
import { distance, type Point } from '@/lib/geometry/point';
import { centreOf, chordOf, riseOf } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';
import { topsOf, type CutPiece } from '@/lib/parts/cut-piece';
import { areaOf } from '@/lib/parts/take-off';
import { writeDegrees } from '@/lib/units/angle';
import { writeMm } from '@/lib/units/length';
import { joined } from '@/lib/units/text';

import { layerName } from '../dxf';

const datumText = ({ sweep, solved }: CutSide): string =>
  `${sweep ? 'the chord of' : 'side'} ${solved.letter}`;

function placeText(cut: CutPiece, station: Station, point: Point): string {
  const datum = datumOf(cut, station);
  const [{ mm }, corner] = [stationOn(datum, station, point), datum.corners[Number(station.fromEnd)]];
  if (Math.abs(mm) < 0.05) return `at corner ${corner}`;
  return `${writeMm(Math.abs(mm))} ${mm < 0 ? 'beyond' : 'from'} corner ${corner}`;
}

const threeToALine = (texts: string[]): string[] =>
  texts.flatMap((_, index) => (index % 3 === 0 ? texts.slice(index, index + 3).join(' · ') : []));

/** Each edge of each part, since the drawing gives a side's length across its seams. */
const partRows = (cut: CutPiece, forShop: boolean): string[][] =>
  topsOf(cut).map((part) => {
    const copies = cut.parts.filter(({ edges, copy }) => edges === part.edges && copy > 1);
    const edges = part.edges.map(
      (edge) =>
        (edge.origin.kind === 'corner' && radiusText(edge)) || named(edge.name, writeMm(chordOf(edge))),
    );
    const size = joined(
      ' · ',
      overallText(part),
      `${areaOf([part])} m²`,
      copies.length > 0 && `also ${numbersOf(copies)}`,
    );
    return [part.number, joined('\n', size, ...threeToALine(edges), forShop && layerName(part))];
  });

function workRows({ piece, sides }: CutPiece): string[][] {
  const letters = new Map<string, string>();
  for (const { solved } of sides) {
    const work = sideWorkText(solved);
    if (work) letters.set(work, joined(', ', letters.get(work), solved.letter));
  }
  const onSides = [...letters].map(([work, place]) => [place, work]);
  return piece.extras?.length ? [['Piece', piece.extras.join(' · ')], ...onSides] : onSides;
}

function positionLines(cut: CutPiece, placed: PlacedCutout): string[] {
  const { cutout, centre } = placed;
  const side = datumOf(cut, cutout);
  const hole = cutout.kind === 'hole';
  if (hole && isRound(cut) && distance(centre, centreOf(side)) < 0.05) return ['At the centre of the circle'];
  return [
    `Centre ${placeText(cut, cutout, centre)}`,
    `${hole ? 'Centre' : 'Near edge'} ${writeMm(setbackFrom(side, placed).mm)} from ${datumText(side)}`,
  ];
}

const cutoutRows = (cut: CutPiece): string[][] =>
  cut.cutouts.map((placed) => {
    const { cutout, name } = placed;
    const part = topsOf(cut).length > 1 && topsOf(cut).find(({ cutouts }) => cutouts.includes(placed));
    const lines = [
      joined(', ', cutoutSizeText(cutout), part && `in ${part.number}`),
      ...positionLines(cut, placed),
      joined(' · ', placed.loop[0].finish === 'polished' && 'Polished edge', ...(cutout.extras ?? [])),
    ];
    return [name, lines.join('\n')];
  });

const seamRows = (cut: CutPiece): string[][] =>
  cut.seams.map((placed) => {
    const { seam } = placed;
    const parts = topsOf(cut).filter(({ edges }) => edges.some(({ origin }) => origin.id === seam.id));
    const side = datumOf(cut, seam);
    const between = parts.map(({ number }) => number).join(' and ');
    const lines = [
      `${writeMm(chordOf(placed))} long, between ${between}`,
      `Square to ${datumText(side)}`,
      `Starts ${placeText(cut, seam, placed.from)}`,
    ];
    return ['Seam', lines.join('\n')];
  });

const sideRows = (cut: CutPiece): string[][] =>
  cut.sides.flatMap((side, index) => {
    const { letter, segment } = side.solved;
    const angle = finishedAngle(cut, index);
    const corner = joined(' ', angle !== undefined && `${writeDegrees(angle)}°`, cornerText(cut, index));
    const row = [letter, bracketed(side.solved, writeMm(chordOf(side))), EDGE_NAMES[segment.edge], corner];
    if (!side.sweep) return [row];
    const bulge = side.sweep * cut.outline.winding > 0 ? 'outward' : 'inward';
    return [row, ['', `Arc ${radiusText(side)}, rise ${writeMm(riseOf(side))} ${bulge}`]];
  });

/** What a sheet says in words. The sides are listed only where the drawing could not label them all. */
export const pieceTables = (cut: CutPiece, forShop: boolean, withSides: boolean): Table[] => [
  { caption: 'Note', starts: [0], rows: forShop && cut.piece.note ? [[cut.piece.note]] : [] },
  { caption: 'Parts', starts: [0, 38], rows: topsOf(cut).length > 1 ? partRows(cut, forShop) : [] },
  { caption: 'Seams', starts: [0, 38], rows: seamRows(cut) },
  {
    caption: 'Cut-outs and holes',
    starts: [0, cut.cutouts.some(({ cutout }) => cutout.kind === 'undermount') ? 72 : 52],
    rows: cutoutRows(cut),
  },
  { caption: 'Profiles, drops and extra work', starts: [0, 52], rows: workRows(cut) },
  {
    caption: 'Side · size · edge · first corner',
    starts: [0, 28, 84, 154],
    rows: withSides ? sideRows(cut) : [],
  },
];
