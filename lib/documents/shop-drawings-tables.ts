import { cornerName } from '@/lib/drawing/drawn';
import type { CutSide, PlacedCutout } from '@/lib/drawing/shapes';
import { EDGE_NAMES } from '@/lib/figure/core/edge-marks';
import { setbackFrom, sideIndexOf, stationOn } from '@/lib/figure/labels/cutout-position';
import {
  bracketed,
  cornerText,
  cutoutSizeText,
  finishedAngle,
  isRound,
  joined,
  overallText,
  radiusText,
} from '@/lib/figure/labels/wording';
import type { Table } from '@/lib/figure/sheet/tables';
import { widthOf } from '@/lib/geometry/box';
import { distance, type Point } from '@/lib/geometry/point';
import { centreOf, chordOf, lengthOf, riseOf } from '@/lib/geometry/span';
import type { Station } from '@/lib/model/piece';
import { splashesOf, topsOf, type CutPiece } from '@/lib/parts/cut-piece';
import { areaOf } from '@/lib/parts/take-off';
import { writeDegrees } from '@/lib/units/angle';
import { writeMm } from '@/lib/units/length';

import { layerName } from './dxf';

const datumOf = ({ sweep, solved }: CutSide): string => `${sweep ? 'the chord of' : 'side'} ${solved.letter}`;

function placeText(listed: CutPiece, station: Station, point: Point): string {
  const index = sideIndexOf(listed, station);
  const { mm } = stationOn(listed.sides[index], station, point);
  const corner = cornerName((index + (station.fromEnd ? 1 : 0)) % listed.sides.length, listed.sides.length);
  return `${writeMm(Math.abs(mm))} ${mm < -0.05 ? 'beyond' : 'from'} corner ${corner}`;
}

const partRows = (listed: CutPiece): string[][] =>
  topsOf(listed).map((part) => [
    part.number,
    `${overallText(part)} · ${areaOf([part])} m²\n${layerName(part)}`,
  ]);

function positionLines(listed: CutPiece, placed: PlacedCutout): string[] {
  const { cutout, centre } = placed;
  const side = listed.sides[sideIndexOf(listed, cutout)];
  const hole = cutout.kind === 'hole';
  if (hole && isRound(listed) && distance(centre, centreOf(side)) < 0.05)
    return ['At the centre of the circle'];
  return [
    `Centre ${placeText(listed, cutout, centre)}`,
    `${hole ? 'Centre' : 'Near edge'} ${writeMm(setbackFrom(side, placed).mm)} from ${datumOf(side)}`,
  ];
}

const cutoutRows = (listed: CutPiece): string[][] =>
  listed.cutouts.map((placed) => {
    const { cutout, name } = placed;
    const part = topsOf(listed).length > 1 && topsOf(listed).find(({ cutouts }) => cutouts.includes(placed));
    const lines = [
      joined(', ', cutoutSizeText(cutout), part && `in ${part.number}`),
      ...positionLines(listed, placed),
    ];
    return [name, lines.join('\n')];
  });

const seamRows = (listed: CutPiece): string[][] =>
  listed.seams.map((placed) => {
    const { seam } = placed;
    const parts = topsOf(listed).filter(({ edges }) => edges.some(({ origin }) => origin.id === seam.id));
    const side = listed.sides[sideIndexOf(listed, seam)];
    const between = parts.map(({ number }) => number).join(' and ');
    const lines = [
      `${writeMm(chordOf(placed))} long, between ${between}`,
      `Square to ${datumOf(side)}`,
      placeText(listed, seam, placed.from),
    ];
    return ['Seam', lines.join('\n')];
  });

const splashRows = (listed: CutPiece, forShop: boolean): string[][] =>
  splashesOf(listed).map(({ number, side, edges, run: edge = edges[0], box }) => {
    const shortened = lengthOf(edge) - widthOf(box);
    const remark = joined(
      ', ',
      edge.sweep !== 0 && `follows ${radiusText(edge)}`,
      forShop && shortened > 0.05 && `${writeMm(shortened)} short, to butt at the corner`,
    );
    return [
      number,
      joined(
        '\n',
        `${overallText({ box })} on side ${side?.letter}`,
        remark && remark[0].toUpperCase() + remark.slice(1),
      ),
    ];
  });

const sideRows = (listed: CutPiece): string[][] =>
  listed.sides.flatMap((side, index) => {
    const { letter, segment } = side.solved;
    const angle = finishedAngle(listed, index);
    const corner = joined(' ', angle !== undefined && `${writeDegrees(angle)}°`, cornerText(listed, index));
    const row = [letter, bracketed(side.solved, writeMm(chordOf(side))), EDGE_NAMES[segment.edge], corner];
    if (!side.sweep) return [row];
    const bulge = side.sweep * listed.outline.winding > 0 ? 'outward' : 'inward';
    return [row, ['', `Arc ${radiusText(side)}, rise ${writeMm(riseOf(side))} ${bulge}`]];
  });

/** What a sheet says in words. The sides are listed only where the drawing could not label them all. */
export const shopTables = (listed: CutPiece, forShop: boolean, withSides: boolean): Table[] => [
  { caption: 'Note', starts: [0], rows: forShop && listed.piece.note ? [[listed.piece.note]] : [] },
  {
    caption: 'Parts and their layers',
    starts: [0, 34],
    rows: forShop && topsOf(listed).length > 1 ? partRows(listed) : [],
  },
  { caption: 'Seams', starts: [0, 52], rows: seamRows(listed) },
  { caption: 'Cut-outs and holes', starts: [0, 52], rows: cutoutRows(listed) },
  { caption: 'Back splashes', starts: [0, 34], rows: splashRows(listed, forShop) },
  {
    caption: 'Side · size · edge · first corner',
    starts: [0, 28, 84, 154],
    rows: withSides ? sideRows(listed) : [],
  },
];
