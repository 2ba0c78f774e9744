import { andThen, refuse } from '@/lib/model/outcome';
import { ANY_DISTANCE, checkLength, type LengthRange } from '@/lib/units/length';

import { onSide, patchSide, type PieceEdit } from './change';
import { readExtras, readWorkName } from './piece-work';
import { wordFinding } from '../checks/findings';

export const DROP_RANGE: LengthRange = { ...ANY_DISTANCE, noun: 'a drop' };

export const setProfile = (sideId: string, name?: string): PieceEdit =>
  onSide(sideId, (piece, side) =>
    name && side.segment.edge !== 'polished'
      ? refuse(`Side ${side.letter} is not polished, so it takes no profile.`)
      : andThen(readWorkName(name), (profile) => patchSide(piece, side, { profile })),
  );

/** 0, or nothing, takes the apron away. */
export const setDrop = (sideId: string, mm = 0): PieceEdit =>
  onSide(sideId, (piece, side) => {
    if (mm && side.segment.edge !== 'mitre45')
      return refuse(`Side ${side.letter} is not mitred, so it takes no drop.`);
    if (mm && side.sweep) return refuse(wordFinding({ kind: 'drop-on-arc', name: side.letter }));
    return andThen(checkLength(mm, DROP_RANGE), () => patchSide(piece, side, { dropMm: mm || undefined }));
  });

export const setSideExtras = (sideId: string, names: readonly string[]): PieceEdit =>
  onSide(sideId, (piece, side) => andThen(readExtras(names), (extras) => patchSide(piece, side, { extras })));
