import type { CutEdge } from '@/lib/drawing/shapes';
import { fingerprint } from '@/lib/model/fingerprint';
import type { Project } from '@/lib/model/project';

import { cutPiece, type CutPiece } from './cut-piece';
import type { Part } from './part';
import { nameKey, stoneKey } from './stone';

/** Hundredths of a millimetre and millionths of a radian: finer than any saw, and coarser than binary noise. */
const [PER_MM, PER_RADIAN] = [100, 1e6];

/** The same for two parts that are cut and worked alike, whatever they are called and wherever they were drawn. */
export function partContent({ role, stone, edges, cutouts, extras, box }: Part): string {
  const edgeText = ({ from, sweep, finish, profile }: CutEdge): string =>
    [
      Math.round((from.x - box.minX) * PER_MM),
      Math.round((from.y - box.minY) * PER_MM),
      Math.round(sweep * PER_RADIAN),
      finish,
      profile && nameKey(profile),
    ].join(' ');
  return fingerprint(
    [
      role,
      stoneKey(stone),
      edges.map(edgeText),
      cutouts.map(({ cutout, loop }) => [cutout.kind, loop.map(edgeText)].join()).sort(),
      extras.map(({ name, place }) => [nameKey(name), place].join()).sort(),
    ].join('\n'),
  );
}

// An edit changes one piece, so the others are read from here.
const contents = new WeakMap<CutPiece, string>();

function pieceContent(cut: CutPiece): string {
  const { outline, faults, parts } = cut;
  const content =
    contents.get(cut) ??
    [
      outline.closed,
      faults.length > 0,
      parts.length,
      parts.filter(({ copy }) => copy === 1).map(partContent),
    ].join();
  contents.set(cut, content);
  return content;
}

/**
 * A drawing has changed when this has. It is taken from what would be cut, so no entry that leaves the parts as they
 * were can change it: a name, a note, the order of the pieces, a check measure, a length taken again.
 */
export const drawingContent = (project: Project): string =>
  fingerprint(
    project.pieces
      .map((piece) => pieceContent(cutPiece(piece, project)))
      .sort()
      .join('\n'),
  );
