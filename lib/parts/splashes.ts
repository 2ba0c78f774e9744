import { LIMITS, TOLERANCE } from '@/constants/limits';
import { fromFirstCorner, wholeOf } from '@/lib/drawing/along';
import type { Finding } from '@/lib/drawing/checks/findings';
import type { CutEdge, SolvedSide } from '@/lib/drawing/shapes';
import { boxesMeet, type Box } from '@/lib/geometry/box';
import { rectangleOf } from '@/lib/geometry/loop';
import { plus } from '@/lib/geometry/point';
import { lengthOf, moveSpan, pointAt, respan } from '@/lib/geometry/span';
import type { Socket } from '@/lib/model/work';
import { writeMm } from '@/lib/units/length';

import { outlined, type PartCutout, type PartShape } from './part';
import type { SideRun } from './side-runs';
import { fromLeft, holdsPlace, stopsOf, stripsOf, type Strip, type StripEnd } from './splash-strips';
import type { Stone } from './stone';

/** A strip between two of its joints or ends. */
type StripSection = Strip & { key: string };

/** How far from a section's left end a place on its side lies, if it lies on the section at all. */
function placeOn(strip: Strip, mm: number): number | undefined {
  const x = fromLeft(strip, mm);
  const roomMm = Math.min(x - strip.left.cutMm, lengthOf(strip.edge) - strip.right.cutMm - x);
  return holdsPlace(strip, mm, -TOLERANCE.touchMm) && roomMm >= LIMITS.minLengthMm
    ? x - strip.left.cutMm
    : undefined;
}

const jointAt = (mm: number): StripEnd => ({ stopMm: mm, cutMm: mm, polished: false });

/** The two sections either side of a joint. The one nearer the side's first corner comes first and keeps the key. */
function splitAtJoint(section: StripSection, jointId: string, mm: number): StripSection[] {
  const x = fromLeft(section, mm);
  const halves = [
    { ...section, right: jointAt(lengthOf(section.edge) - x) },
    { ...section, left: jointAt(x) },
  ];
  const [near, far] = fromLeft(section, mm + 1) > x ? halves : halves.reverse();
  return [near, { ...far, key: `splash:${section.side.segment.id}:${jointId}` }];
}

export const socketName = (sockets: readonly Socket[], socket: Socket): string =>
  sockets.length > 1 ? `Socket ${sockets.indexOf(socket) + 1}` : 'Socket';

function socketCutout({ id, aboveMm, widthMm, heightMm }: Socket, name: string, x: number): PartCutout {
  const corner = { x: x - widthMm / 2, y: aboveMm };
  return {
    cutout: { id, kind: 'socket', widthMm, depthMm: heightMm, radiusMm: 0 },
    name,
    centre: { x, y: aboveMm + heightMm / 2 },
    loop: rectangleOf(widthMm, heightMm).map((span) => ({
      ...moveSpan(span, (point) => plus(point, corner)),
      finish: 'plain',
      name,
      origin: { kind: 'cutout', id },
    })),
  };
}

function cornerRemark(name: string, { stopMm, cutMm }: StripEnd): string[] {
  const mm = writeMm(Math.abs(cutMm - stopMm));
  if (mm === '0') return [];
  return [
    cutMm > stopMm
      ? `${name} end already ${mm} short, to butt at the corner`
      : `${name} end already ${mm} long, to run past the corner`,
  ];
}

function partOf({ key, edge, side, stone, heightMm, left, right }: StripSection): PartShape {
  const length = lengthOf(edge);
  const polished = [false, right.polished, true, left.polished];
  const edges = rectangleOf(length - left.cutMm - right.cutMm, heightMm).map((span, index): CutEdge => ({
    ...span,
    finish: polished[index] ? 'polished' : 'plain',
    name: ['foot', 'right end', 'top', 'left end'][index],
    origin: edge.origin,
  }));
  return {
    ...outlined(edges),
    key,
    name: `splash ${side.letter}`,
    role: 'splash',
    stone,
    side,
    run: respan(edge, pointAt(edge, right.stopMm / length), pointAt(edge, 1 - left.stopMm / length)),
    remarks: [...cornerRemark('Left', left), ...cornerRemark('Right', right)],
  };
}

/** The strips of one side as measured, parted at its joints and with its sockets cut. */
function splashOnSide(whole: SolvedSide, strips: Strip[]): { parts: PartShape[]; faults: Finding[] } {
  const { joints = [], sockets = [] } = whole.segment.splash ?? {};
  const faults: Finding[] = [];
  const place = {
    side: whole.letter,
    at: pointAt(whole, 0.5),
    feature: { kind: 'side', id: whole.segment.id },
  } as const;

  const [start, end] = stopsOf(whole);
  const offSide = (mm: number): boolean =>
    Number.isFinite(mm) && (mm < -TOLERANCE.closingMm || mm > lengthOf(whole) + TOLERANCE.closingMm);
  const nothingLeft =
    end - start < LIMITS.minLengthMm || (strips.length === 0 && [start, end].some(Number.isFinite));
  if (offSide(start) || offSide(end)) faults.push({ kind: 'stop-off-side', ...place });
  else if (nothingLeft) faults.push({ kind: 'stops-cross', ...place });

  const sections = strips.map((strip): StripSection => ({
    ...strip,
    key: `splash:${strip.side.segment.id}`,
  }));
  const sectionAt = (mm: number): StripSection | undefined =>
    sections.find((each) => placeOn(each, mm) !== undefined);
  for (const joint of joints) {
    const mm = fromFirstCorner(whole, joint);
    const section = sectionAt(mm);
    if (section) sections.splice(sections.indexOf(section), 1, ...splitAtJoint(section, joint.id, mm));
    else faults.push({ kind: 'joint-misfit', mm: joint.alongMm, ...place });
  }

  const boxOnWall = (socket: Socket): Box => {
    const [mm, { aboveMm, widthMm, heightMm }] = [fromFirstCorner(whole, socket), socket];
    return { minX: mm - widthMm / 2, maxX: mm + widthMm / 2, minY: aboveMm, maxY: aboveMm + heightMm };
  };
  const parts = sections.map(partOf);
  sockets.forEach((socket, index) => {
    const [mm, box, name] = [fromFirstCorner(whole, socket), boxOnWall(socket), socketName(sockets, socket)];
    const section = sectionAt(mm);
    const part = section && parts[sections.indexOf(section)];
    const [x, half] = [(section && placeOn(section, mm)) ?? 0, socket.widthMm / 2];
    part?.cutouts.push(socketCutout(socket, name, x));
    const other = sockets.slice(0, index).find((each) => boxesMeet(boxOnWall(each), box, TOLERANCE.touchMm));
    if (joints.some((joint) => Math.abs(fromFirstCorner(whole, joint) - mm) <= half + TOLERANCE.touchMm))
      faults.push({ kind: 'socket-on-joint', name, ...place });
    else if (
      !part ||
      Math.min(x - half, part.box.maxX - x - half, box.minY, part.box.maxY - box.maxY) <= TOLERANCE.touchMm
    )
      faults.push({ kind: 'socket-on-edge', name, ...place });
    else if (other) faults.push({ kind: 'sockets-touch', name, other: socketName(sockets, other), ...place });
  });
  return { parts, faults };
}

/** The back splashes of a piece, in the order of their sides. */
export function splashParts(runs: SideRun[], pieceStone: Stone): { parts: PartShape[]; faults: Finding[] } {
  const strips = stripsOf(runs, pieceStone);
  const splashed = runs.filter(({ edge }) => edge.finish === 'backsplash').sort((a, b) => a.order - b.order);
  const made = [...new Set(splashed.map(({ side }) => wholeOf(side)))].map((whole) =>
    splashOnSide(
      whole,
      strips.filter(({ side }) => wholeOf(side) === whole),
    ),
  );
  return { parts: made.flatMap(({ parts }) => parts), faults: made.flatMap(({ faults }) => faults) };
}
