import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Cutout } from '@/lib/model/piece';

import type { PieceEdit } from './change';
import { readExtras } from './piece-work';

/** For changes that leave the cut-out where it is, and its tap holes with it. */
const patchCutout =
  (cutoutId: string, patchOf: (cutout: Cutout) => Outcome<Partial<Cutout>>): PieceEdit =>
  (piece) => {
    const cutout = piece.cutouts.find(({ id }) => id === cutoutId);
    if (!cutout) return refuse('That cut-out is no longer there.');
    return andThen(patchOf(cutout), (patch) =>
      accept({
        ...piece,
        cutouts: piece.cutouts.map((each) => (each === cutout ? { ...each, ...patch } : each)),
      }),
    );
  };

export const isSink = ({ kind }: Cutout): boolean => kind === 'sink' || kind === 'undermount';

export const setSinkKind = (cutoutId: string, kind: 'sink' | 'undermount'): PieceEdit =>
  patchCutout(cutoutId, (cutout) =>
    isSink(cutout) ? accept({ kind }) : refuse('Only a sink is inset or undermounted.'),
  );

export const setOval = (cutoutId: string, oval: boolean): PieceEdit =>
  patchCutout(cutoutId, (cutout) =>
    oval && !isSink(cutout) ? refuse('Only a sink can be oval.') : accept({ oval: oval || undefined }),
  );

export const setCutoutExtras = (cutoutId: string, names: readonly string[]): PieceEdit =>
  patchCutout(cutoutId, () => andThen(readExtras(names), (extras) => accept({ extras })));
