import { composeEdits, type PieceEdit } from '@/lib/drawing/edits/change';
import { setEdge, SPLASH_RANGE } from '@/lib/drawing/edits/finishes';
import {
  addJoint,
  addSocket,
  confirmJoint,
  moveJoint,
  recountSocket,
  setJoint,
  setSocket,
  setSplashStone,
  setStop,
  SPLASH_RANGES,
  type SocketEntry,
} from '@/lib/drawing/edits/splash';
import { neat } from '@/lib/drawing/station';
import { best } from '@/lib/geometry/loop';
import { accept, andThen, type Outcome } from '@/lib/model/outcome';
import { SOCKET_NUMBERS, type Along, type Socket, type SocketNumber } from '@/lib/model/work';
import { readThickness, stoneOf } from '@/lib/parts/stone';
import { distanceOn, isFromRight, placeOnWall, type Wall, type WallEntry } from '@/lib/parts/wall';
import { writeMm } from '@/lib/units/length';

import {
  chain,
  entering,
  lengthField,
  saving,
  type NumberField,
  type Pad,
  type Step,
  type Typed,
} from './typing';

export type SplashState = Typed & {
  /** `STOPS`, or the id of a joint or a socket. Otherwise the keypad has the splash's own sizes. */
  selected?: string;
  /** The corner that the next new distance is counted from. */
  fromRight?: boolean;
  /** The fields whose distances were typed since the selection was made, or a corner was chosen. */
  typed?: string[];
};

type SplashStep = Step<SplashState>;

/** The wall as it is stored now. `save` makes an edit and gives the wall that follows. */
export type SplashSource = {
  wall: Wall;
  save: (edit: PieceEdit) => Outcome<Wall | undefined>;
  close: () => void;
};

export type SplashPanel = {
  pad: Pad<SplashState>;
  entry?: WallEntry;
  /** The places that the keypad is on, and the corner that they are counted from. */
  counted?: { places: Along[]; fromRight: boolean; choose: (fromRight: boolean) => SplashStep };
};

export const STOPS = 'stops';

const STARTING_SOCKET = { widthMm: 140, heightMm: 75 };
const SOCKET_LABELS = { aboveMm: 'Bottom', widthMm: 'Width', heightMm: 'Height' };

export const selectOnWall =
  (selected?: string): SplashStep =>
  ({ fromRight }) =>
    accept({ typing: {}, selected, fromRight });

/** A stop, a joint or a socket's centre line. `recount` stores the same place as counted from the other corner. */
type Distance = {
  label: string;
  place?: Along;
  move: (place: Along) => PieceEdit;
  recount?: (place: Along) => PieceEdit;
};

/** Choosing a corner just after typing a distance says where that was taken from. Otherwise nothing moves. */
function distanceControls(
  { wall, save }: SplashSource,
  state: SplashState,
  distances: Distance[],
): Pick<SplashPanel, 'counted'> & { fields: NumberField<SplashState>[] } {
  const places = distances.flatMap(({ place }) => place ?? []);
  const fromRight = places.length > 0 ? isFromRight(wall, places[0]) : (state.fromRight ?? false);
  const fields = distances.map(({ label, place, move }) => {
    const enter = (mm: number): SplashStep =>
      chain(
        saving(() => save(move(placeOnWall(wall, mm, fromRight)))),
        (now) => accept({ ...now, typed: [...(now.typed ?? []), label] }),
      );
    return lengthField(label, place && distanceOn(wall, place, fromRight), enter, SPLASH_RANGES.alongMm);
  });
  const choose = (right: boolean): SplashStep => {
    const edits = distances.flatMap(({ label, place, move, recount = move }) => {
      if (!place || right === fromRight) return [];
      const mm = state.typed?.includes(label) ? place.alongMm : neat(distanceOn(wall, place, right));
      return recount(placeOnWall(wall, mm, right));
    });
    return chain(
      saving(() => (edits.length > 0 ? save(composeEdits(...edits)) : undefined)),
      (now) => accept({ ...now, fromRight: right, typed: undefined }),
    );
  };
  return { fields, counted: { places, fromRight, choose } };
}

function sizesPanel({ wall, save, close }: SplashSource): SplashPanel {
  const setThickness = (thicknessMm?: number): SplashStep =>
    saving(() => save(setSplashStone(wall.side.segment.id, { thicknessMm })));
  const setHeight = (mm: number): SplashStep =>
    saving(() => save(setEdge(wall.splashed.segment.id, 'backsplash', mm)));
  const inherited = wall.splash.thicknessMm === undefined;
  const thickness = {
    ...lengthField('Thickness', stoneOf(wall.splash, wall.cut.stone).thicknessMm, setThickness),
    enter: entering(readThickness, setThickness),
    derived: inherited,
    spare: inherited ? undefined : { label: 'Clear', run: setThickness() },
  };
  const fields = [lengthField('Height', wall.heightMm, setHeight, SPLASH_RANGE), thickness];
  return { pad: { fields, walk: true, nextLabel: 'Done', next: saving(close) } };
}

const walking = (fields: NumberField<SplashState>[]): Pad<SplashState> => ({
  fields,
  walk: true,
  even: fields.length > 1,
  nextLabel: 'Done',
  next: selectOnWall(),
});

function stopsPanel(source: SplashSource, state: SplashState): SplashPanel {
  const { wall, save } = source;
  const { id } = wall.side.segment;
  const stops = wall.startsRight ? (['end', 'start'] as const) : (['start', 'end'] as const);
  const distances = stops.map((stop, index): Distance => ({
    label: ['Left end', 'Right end'][index],
    place: wall.splash[stop],
    move: (place) => setStop(id, stop, place),
  }));
  const { fields, counted } = distanceControls(source, state, distances);
  const shown = stops.map((stop, index) => {
    if (wall.splash[stop])
      return { ...fields[index], spare: { label: 'Clear', run: saving(() => save(setStop(id, stop))) } };
    const corner = { alongMm: 0, fromEnd: stop === 'end' };
    return { ...fields[index], derived: true, value: writeMm(distanceOn(wall, corner, counted?.fromRight)) };
  });
  return { pad: walking(shown), counted };
}

function jointPanel(source: SplashSource, state: SplashState, entry: WallEntry): SplashPanel {
  const { side, splash } = source.wall;
  const move = (place: Along): PieceEdit => moveJoint(side.segment.id, entry.id, place);
  const recount = (place: Along): PieceEdit => setJoint(side.segment.id, entry.id, place);
  const { fields, counted } = distanceControls(source, state, [
    { label: `${entry.name} at`, place: entry.place, move, recount },
  ]);
  const guess = splash.joints.some(({ id, unplaced }) => id === entry.id && unplaced) && {
    derived: true,
    spare: { label: 'Confirm', run: saving(() => source.save(confirmJoint(side.segment.id, entry.id))) },
  };
  return { pad: walking([{ ...fields[0], ...guess }]), counted, entry };
}

function socketPanel(
  source: SplashSource,
  state: SplashState,
  entry: WallEntry,
  socket: Socket,
): SplashPanel {
  const { id } = source.wall.side.segment;
  const enter =
    (name: SocketNumber) =>
    (mm: number): SplashStep =>
      saving(() => source.save(setSocket(id, socket.id, { [name]: mm })));
  const { fields, counted } = distanceControls(source, state, [
    {
      label: 'Centre',
      place: socket,
      move: (place) => setSocket(id, socket.id, place),
      recount: (place) => recountSocket(id, socket.id, place),
    },
  ]);
  const shown = SOCKET_NUMBERS.map((name) => {
    const field =
      name === 'alongMm'
        ? fields[0]
        : lengthField(SOCKET_LABELS[name], socket[name], enter(name), SPLASH_RANGES[name]);
    return socket.guessed?.includes(name)
      ? { ...field, derived: true, spare: { label: 'Confirm', run: enter(name)(socket[name]) } }
      : field;
  });
  return { pad: walking(shown), counted, entry };
}

export function splashPanel(source: SplashSource, state: SplashState): SplashPanel {
  const entry = source.wall.entries.find(({ id }) => id === state.selected);
  if (!entry) return state.selected === STOPS ? stopsPanel(source, state) : sizesPanel(source);
  const socket = source.wall.splash.sockets.find(({ id }) => id === entry.id);
  return socket ? socketPanel(source, state, entry, socket) : jointPanel(source, state, entry);
}

/** The middle of the longest stretch that has no joint or socket, to a round number. */
function freePlace(wall: Wall, fromRight: boolean): Along {
  const stretches = wall.sections.flatMap(({ box: { minX, maxX } }) => {
    const taken = wall.entries
      .map(({ place }) => distanceOn(wall, place))
      .filter((x) => x > minX && x < maxX);
    const marks = [minX, ...taken, maxX].sort((a, b) => a - b);
    return marks.slice(1).map((right, index) => [marks[index], right]);
  });
  const [left, right] = best(stretches, ([from, to]) => to - from) ?? [0, wall.lengthMm];
  const x = (left + right) / 2;
  return placeOnWall(wall, Math.max(0, Math.round((fromRight ? wall.lengthMm - x : x) / 10) * 10), fromRight);
}

/** Like the last one on this wall, since sockets come in rows. Any other figure is a guess until it is entered. */
function nextSocket({ splash, heightMm }: Wall, place: Along): SocketEntry {
  const last = splash.sockets.at(-1);
  if (last)
    return {
      ...last,
      ...place,
      guessed: SOCKET_NUMBERS.filter((name) => name === 'alongMm' || last.guessed?.includes(name)),
    };
  const aboveMm = Math.max(0, Math.round((heightMm - STARTING_SOCKET.heightMm) / 2));
  return { ...STARTING_SOCKET, ...place, aboveMm, guessed: [...SOCKET_NUMBERS] };
}

/** Adds a joint or a socket, and selects it. */
export const addToWall =
  ({ wall, save }: SplashSource, kind: WallEntry['kind']): SplashStep =>
  (state) => {
    const [{ id }, place] = [wall.side.segment, freePlace(wall, state.fromRight ?? false)];
    const added = save(
      kind === 'joint' ? addJoint(id, { ...place, unplaced: true }) : addSocket(id, nextSocket(wall, place)),
    );
    return andThen(added, (now) => selectOnWall(now?.splash[`${kind}s`].at(-1)?.id)(state));
  };
