import { TOLERANCE } from '@/constants/limits';
import type { Finding } from '@/lib/drawing/checks/findings';
import type { CutEdge, CutSide } from '@/lib/drawing/shapes';
import { around } from '@/lib/geometry/loop';
import { advance, bearing, distance, towards, wrapAngle } from '@/lib/geometry/point';
import { chordOf } from '@/lib/geometry/span';

/** What a radius or chamfer takes off each of its two sides, and the sweep of the edge that replaces them. */
type Trim = { mm: number; sweep: number };

const SHARP: Trim = { mm: 0, sweep: 0 };
/** Radii meant to meet may overlap by this much where the corners are not quite square. */
const OVERLAP_MM = 0.1;

function trimAt(before: CutSide, after: CutSide): Trim {
  const treatment = after.solved.segment.cornerTreatment;
  if (!treatment) return SHARP;
  if (before.sweep || after.sweep || distance(before.to, after.from) > TOLERANCE.touchMm)
    return { mm: Infinity, sweep: 0 };
  const turn = wrapAngle(bearing(after.from, after.to) - bearing(before.from, before.to));
  if (treatment.kind === 'chamfer') return { mm: treatment.sizeMm, sweep: 0 };
  const mm = treatment.sizeMm * Math.tan(Math.abs(turn) / 2);
  return mm < TOLERANCE.touchMm ? SHARP : { mm, sweep: turn };
}

function misfits(sides: CutSide[], trims: Trim[]): Map<number, Finding> {
  const found = new Map<number, Finding>();
  sides.forEach((side, index) => {
    const next = (index + 1) % sides.length;
    const needed = trims[index].mm + trims[next].mm;
    if (needed <= chordOf(side) + OVERLAP_MM) return;
    const corner = trims[next].mm > trims[index].mm ? next : index;
    const { id, cornerTreatment } = sides[corner].solved.segment;
    found.set(corner, {
      kind: 'treatment-misfit',
      name: sides[corner].solved.cornerName,
      treatment: cornerTreatment?.kind ?? 'radius',
      mm: needed,
      side: side.solved.letter,
      sideMm: chordOf(side),
      at: sides[corner].from,
      feature: { kind: 'corner', id },
    });
  });
  return found;
}

/** Drops edges with no length, as where two radii meet, and joins their neighbours exactly. */
function weld(edges: CutEdge[]): CutEdge[] {
  const kept = edges.filter((edge) => chordOf(edge) > TOLERANCE.touchMm);
  return kept.map((edge, index) => ({ ...edge, from: around(kept, index, -1).to }));
}

/** The edges of a closed outline, in the drawn direction, with its radii and chamfers. One that does not fit stays sharp. */
export function treatCorners(sides: CutSide[]): { edges: CutEdge[]; faults: Finding[] } {
  const wanted = sides.map((side, index) => trimAt(around(sides, index, -1), side));
  const faults = misfits(sides, wanted);
  const trims = wanted.map((trim, index) => (faults.has(index) ? SHARP : trim));

  const runs = sides.map((side, index): CutEdge => {
    const along = towards(side.from, side.to);
    const [head, tail] = [trims[index].mm, around(trims, index, 1).mm];
    const from = advance(side.from, along, head);
    const to = head + tail >= chordOf(side) ? from : advance(side.to, along, -tail);
    const { id, edge, profile } = side.solved.segment;
    return {
      from,
      to,
      sweep: side.sweep,
      finish: edge,
      profile,
      name: side.solved.letter,
      origin: { kind: 'side', id },
    };
  });
  const edges = runs.flatMap((run, index): CutEdge[] => {
    const before = around(runs, index, -1);
    const finish = before.finish === 'polished' || run.finish === 'polished' ? 'polished' : 'plain';
    return [
      {
        from: before.to,
        to: run.from,
        sweep: trims[index].sweep,
        finish,
        profile: before.profile ?? run.profile,
        name: 'corner',
        origin: { kind: 'corner', id: run.origin.id },
      },
      run,
    ];
  });
  return { edges: weld(edges), faults: [...faults.values()] };
}
