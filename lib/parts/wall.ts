import { alongWall, fromFirstCorner, wholeOf } from '@/lib/drawing/along';
import type { Finding } from '@/lib/drawing/checks/findings';
import { PLAIN_SPLASH } from '@/lib/drawing/edits/splash';
import type { SolvedSide } from '@/lib/drawing/shapes';
import type { Box } from '@/lib/geometry/box';
import { around } from '@/lib/geometry/loop';
import { lengthOf } from '@/lib/geometry/span';
import type { Along, Splash } from '@/lib/model/work';

import { splashesOf, type CutPiece } from './cut-piece';
import type { Part } from './part';
import { socketName } from './splashes';

/** A joint or a socket where it was entered, whether or not it fits there. A joint's box has no width. */
export type WallEntry = { kind: 'joint' | 'socket'; id: string; name: string; place: Along; box: Box };

/** A side with a splash, as measured and as seen from the room: x runs from its left corner, and y up from the top. */
export type Wall = {
  cut: CutPiece;
  side: SolvedSide;
  /** Where the height is stored: the side or, if only one edge of a notch has a splash, that edge. */
  splashed: SolvedSide;
  splash: Splash;
  lengthMm: number;
  heightMm: number;
  /** Whether the side's first corner is the one on the right. */
  startsRight: boolean;
  cornerNames: [left: string, right: string];
  /** Between their stops and joints, before any change at a corner. */
  sections: { part: Part; box: Box }[];
  entries: WallEntry[];
  faults: Finding[];
};

/** How far a place is from the wall's left corner, or from its right. */
export const distanceOn = (
  wall: Pick<Wall, 'lengthMm' | 'startsRight'>,
  place: Along,
  fromRight = false,
): number => (isFromRight(wall, place) === fromRight ? place.alongMm : wall.lengthMm - place.alongMm);

export const isFromRight = ({ startsRight }: Pick<Wall, 'startsRight'>, { fromEnd }: Along): boolean =>
  fromEnd !== startsRight;

export const placeOnWall = ({ startsRight }: Wall, alongMm: number, fromRight: boolean): Along => ({
  alongMm,
  fromEnd: fromRight !== startsRight,
});

/** Nothing unless that side, or edge of a notch, has a splash. */
export function wallOf(cut: CutPiece, sideId: string): Wall | undefined {
  const edge = cut.sides.find(({ solved }) => solved.segment.id === sideId)?.solved;
  const splashed = edge && [wholeOf(edge), edge].find(({ segment }) => segment.edge === 'backsplash');
  if (!splashed) return undefined;
  const side = wholeOf(splashed);
  const { id, splash = PLAIN_SPLASH } = side.segment;
  const { sides, winding } = cut.outline;
  const [lengthMm, heightMm, startsRight] = [
    lengthOf(side),
    splashed.segment.backsplashHeightMm ?? 0,
    winding === 1,
  ];
  const xOf = (mm: number): number => (startsRight ? lengthMm - mm : mm);
  const lastCorner = around(
    sides,
    sides.findIndex(({ segment }) => segment.id === id),
    1,
  ).cornerName;

  const sections = splashesOf(cut).flatMap((part) => {
    if (!part.side || !part.run || part.copy > 1 || wholeOf(part.side) !== side) return [];
    const [minX, maxX] = [part.run.to, part.run.from].map((end) => xOf(alongWall(side, end)));
    return { part, box: { ...part.box, minX, maxX } };
  });
  const joints = splash.joints.map((place, index): WallEntry => {
    const [x, name] = [
      xOf(fromFirstCorner(side, place)),
      splash.joints.length > 1 ? `Joint ${index + 1}` : 'Joint',
    ];
    return { kind: 'joint', id: place.id, name, place, box: { minX: x, maxX: x, minY: 0, maxY: heightMm } };
  });
  const sockets = splash.sockets.map((place): WallEntry => {
    const [x, half] = [xOf(fromFirstCorner(side, place)), place.widthMm / 2];
    const box = { minX: x - half, maxX: x + half, minY: place.aboveMm, maxY: place.aboveMm + place.heightMm };
    return { kind: 'socket', id: place.id, name: socketName(splash.sockets, place), place, box };
  });
  return {
    cut,
    side,
    splashed,
    splash,
    lengthMm,
    heightMm,
    startsRight,
    cornerNames: startsRight ? [lastCorner, side.cornerName] : [side.cornerName, lastCorner],
    sections,
    entries: [...joints, ...sockets],
    faults: cut.faults.filter(
      ({ feature }) => cut.edges.length === 0 || (feature?.kind === 'side' && feature.id === id),
    ),
  };
}
