import equal from 'fast-deep-equal';

import type { Notch, NotchEdge, Segment } from '@/lib/model/piece';
import type { SideWork } from '@/lib/model/work';

/** These go together: a notch's edge has either all of its side's or all its own. */
const finishOf = ({
  edge,
  profile,
  dropMm,
  backsplashHeightMm,
  extras,
}: Partial<SideWork>): Partial<SideWork> => ({
  edge,
  profile,
  dropMm,
  backsplashHeightMm,
  extras,
});

/** An overhang would run into a pillar, so a notch takes only a fitting gap. A stretch has no `notch`. */
const allowanceFrom = ({ allowanceMm = 0 }: Segment, notch: Notch | undefined): number =>
  notch && notch.kind !== 'bump-out' ? Math.min(0, allowanceMm) : allowanceMm;

/** What is done along an edge of a notched side: its own, or else what it takes from that side. */
export const edgeWork = (own: Partial<SideWork>, side: Segment, notch?: Notch): SideWork => ({
  ...finishOf(own.edge ? own : side),
  edge: own.edge ?? side.edge,
  allowanceMm: (own.allowanceMm ?? allowanceFrom(side, notch)) || undefined,
});

/** The record of an edge that is to be like `wanted`. It keeps only what differs, and follows its side in the rest. */
export const edgeRecord = (wanted: Segment, side: Segment, notch?: Notch): NotchEdge => ({
  id: wanted.id,
  ...(!equal(finishOf(wanted), finishOf(side)) && finishOf(wanted)),
  ...((wanted.allowanceMm ?? 0) !== allowanceFrom(side, notch) && { allowanceMm: wanted.allowanceMm ?? 0 }),
  ...(wanted.cornerTreatment && { cornerTreatment: wanted.cornerTreatment }),
});
