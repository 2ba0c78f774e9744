import { LIMITS } from '@/constants/limits';
import type { NewId } from '@/lib/model/fields';
import { accept, andThen, refuse, type Outcome } from '@/lib/model/outcome';
import type { Along, Joint, OwnStone, Socket, SocketNumber, Splash } from '@/lib/model/work';
import { ANY_DISTANCE, ANY_LENGTH, checkLength, type LengthRange } from '@/lib/units/length';

import { onSide, patchSide, type PieceEdit } from './change';
import { withStone } from './piece-work';

export type SocketEntry = Omit<Socket, 'id'>;

export const SPLASH_RANGES: Record<SocketNumber, LengthRange> = {
  alongMm: ANY_DISTANCE,
  aboveMm: { ...ANY_DISTANCE, noun: 'a height' },
  widthMm: { ...ANY_LENGTH, noun: 'a width' },
  heightMm: { ...ANY_LENGTH, noun: 'a height' },
};

export const PLAIN_SPLASH: Splash = { joints: [], sockets: [] };

/** An edit of the splash on a side as measured, once the numbers that it enters are known to be in range. */
const onSplash = (
  sideId: string,
  entered: Partial<SocketEntry>,
  change: (splash: Splash, newId: NewId) => Outcome<Partial<Splash>>,
): PieceEdit =>
  onSide(sideId, (piece, side, newId) => {
    for (const [name, range] of Object.entries(SPLASH_RANGES)) {
      const inRange = checkLength(entered[name as SocketNumber] ?? range.minMm, range);
      if (!inRange.ok) return inRange;
    }
    const splash = side.segment.splash ?? PLAIN_SPLASH;
    return andThen(change(splash, newId), (patch) =>
      patchSide(piece, side, { splash: { ...splash, ...patch } }),
    );
  });

const tooMany = (noun: string): Outcome<never> =>
  refuse(`A back splash can have up to ${LIMITS.entriesPerSplash} ${noun}.`);

export const setSplashStone = (sideId: string, patch: OwnStone): PieceEdit =>
  onSplash(sideId, {}, (splash) => withStone(splash, patch));

/** With no place, the splash runs to the corner again. */
export const setStop = (sideId: string, stop: 'start' | 'end', place?: Along): PieceEdit =>
  onSplash(sideId, place ?? {}, () => accept({ [stop]: place }));

export const addJoint = (sideId: string, place: Omit<Joint, 'id'>): PieceEdit =>
  onSplash(sideId, place, ({ joints }, newId) =>
    joints.length < LIMITS.entriesPerSplash
      ? accept({ joints: [...joints, { ...place, id: newId() }] })
      : tooMany('joints'),
  );

/** A guess stays one, as when it is counted from the other corner. */
export const setJoint = (sideId: string, jointId: string, place: Partial<Joint>): PieceEdit =>
  onSplash(sideId, place, ({ joints }) =>
    accept({ joints: joints.map((each) => (each.id === jointId ? { ...each, ...place } : each)) }),
  );

export const moveJoint = (sideId: string, jointId: string, place: Along): PieceEdit =>
  setJoint(sideId, jointId, { ...place, unplaced: undefined });

export const confirmJoint = (sideId: string, jointId: string): PieceEdit =>
  setJoint(sideId, jointId, { unplaced: undefined });

export const addSocket = (sideId: string, socket: SocketEntry): PieceEdit =>
  onSplash(sideId, socket, ({ sockets }, newId) =>
    sockets.length < LIMITS.entriesPerSplash
      ? accept({ sockets: [...sockets, { ...socket, id: newId() }] })
      : tooMany('sockets'),
  );

const onSocket = (
  sideId: string,
  socketId: string,
  patch: Partial<SocketEntry>,
  entered: string[],
): PieceEdit =>
  onSplash(sideId, patch, ({ sockets }) => {
    const changed = (socket: Socket): Socket => ({
      ...socket,
      ...patch,
      guessed: socket.guessed?.filter((name) => !entered.includes(name)),
    });
    return accept({ sockets: sockets.map((each) => (each.id === socketId ? changed(each) : each)) });
  });

export const setSocket = (sideId: string, socketId: string, patch: Partial<SocketEntry>): PieceEdit =>
  onSocket(sideId, socketId, patch, Object.keys(patch));

/** Counts a socket from the other corner. A guess stays one. */
export const recountSocket = (sideId: string, socketId: string, place: Along): PieceEdit =>
  onSocket(sideId, socketId, place, []);

/** Removes a joint or a socket. */
export const removeFromSplash = (sideId: string, entryId: string): PieceEdit =>
  onSplash(sideId, {}, ({ joints, sockets }) =>
    accept({
      joints: joints.filter(({ id }) => id !== entryId),
      sockets: sockets.filter(({ id }) => id !== entryId),
    }),
  );
