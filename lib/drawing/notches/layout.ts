import type { Notch, Piece, SideNotch, Stretch, StretchEnds } from '@/lib/model/piece';

// Where notches lie along one side. Each entry ties two points together: the side's two corners, and each notch's first
// cheek. Entries are applied in order of authority, and one that finds its points already tied can only miss.

const [START, END] = ['start', 'end'];

class Ruler {
  private points = new Map<string, { group: string; mm: number }>();

  private point(id: string): { group: string; mm: number } {
    const point = this.points.get(id) ?? { group: id, mm: 0 };
    this.points.set(id, point);
    return point;
  }

  between(fromId: string, toId: string): number | undefined {
    const [from, to] = [this.point(fromId), this.point(toId)];
    return from.group === to.group ? to.mm - from.mm : undefined;
  }

  /** Gives how much further apart the points already are. */
  tie(fromId: string, toId: string, mm: number): number {
    const [from, { ...to }] = [this.point(fromId), this.point(toId)];
    const overMm = to.mm - from.mm - mm;
    if (from.group === to.group) return overMm;
    for (const point of this.points.values())
      if (point.group === to.group) Object.assign(point, { group: from.group, mm: point.mm - overMm });
    return 0;
  }
}

const notchesIn = ({ notches }: Piece, sideId: string): SideNotch[] =>
  notches.filter((notch): notch is SideNotch => notch.sideId === sideId && notch.kind !== 'corner');

const tieNotch = (ruler: Ruler, { id, fromEnd, alongMm, widthMm }: SideNotch): number =>
  fromEnd ? ruler.tie(id, END, alongMm + widthMm) : ruler.tie(START, id, alongMm);

type Miss = { stretch: Stretch; overMm: number };

function tieEntries(ruler: Ruler, piece: Piece, sideId: string): Miss[] {
  for (const notch of notchesIn(piece, sideId))
    if (!notch.guessed.includes('alongMm')) tieNotch(ruler, notch);
  const indexOf = (id?: string): number => piece.notches.findIndex((notch) => notch.id === id);
  return piece.stretches
    .filter((stretch) => stretch.sideId === sideId)
    .sort((a, b) => indexOf(a.fromId) - indexOf(b.fromId) || indexOf(b.toId) - indexOf(a.toId))
    .map((stretch) => {
      const [from, to]: (Notch | undefined)[] = [stretch.fromId, stretch.toId].map(
        (id) => piece.notches[indexOf(id)],
      );
      const [fromId, beforeMm] = from?.kind === 'corner' ? [START, from.afterMm] : [from?.id, from?.widthMm];
      const [toId, afterMm] = to?.kind === 'corner' ? [END, to.beforeMm] : [to?.id, 0];
      const mm = (beforeMm ?? 0) + stretch.measuredMm + afterMm;
      return { stretch, overMm: ruler.tie(fromId ?? START, toId ?? END, mm) };
    });
}

/** A side's length, if its stretches and notches reach from corner to corner. */
export function lengthByStretches(piece: Piece, sideId: string): number | undefined {
  if (piece.stretches.length === 0) return undefined;
  const ruler = new Ruler();
  tieEntries(ruler, piece, sideId);
  return ruler.between(START, END);
}

/** `startMm` runs from the side's first corner to the notch's first cheek. Unless `located`, that is a guess. */
export type NotchPlace = { notch: SideNotch; startMm: number; located: boolean };

/** The notches of a side in its drawn direction, and what its typed stretches miss by. */
export function layOut(
  piece: Piece,
  sideId: string,
  sideMm: number,
): { places: NotchPlace[]; misses: Miss[] } {
  const [ruler, notches] = [new Ruler(), notchesIn(piece, sideId)];
  ruler.tie(START, END, sideMm);
  const misses = tieEntries(ruler, piece, sideId);
  const loose = notches.filter(({ id }) => ruler.between(START, id) === undefined);
  for (const notch of loose) tieNotch(ruler, notch);
  const places = notches
    .map((notch) => ({
      notch,
      startMm: ruler.between(START, notch.id) ?? 0,
      located: !loose.includes(notch),
    }))
    .sort((a, b) => a.startMm - b.startMm);
  return { places, misses };
}

export const sameStretch = (a: StretchEnds, b: StretchEnds): boolean =>
  a.sideId === b.sideId && a.fromId === b.fromId && a.toId === b.toId;

/** The notch whose distance from its corner is this very stretch. */
export const countedAlong = (piece: Piece, { sideId, fromId, toId }: StretchEnds): SideNotch | undefined =>
  notchesIn(piece, sideId).find(({ id, fromEnd }) =>
    fromEnd ? id === fromId && !toId : id === toId && !fromId,
  );
