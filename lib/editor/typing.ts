import type { Source } from '@/lib/model/fields';
import { accept, andThen, type Outcome } from '@/lib/model/outcome';
import { readLength, writeMm, type LengthRange } from '@/lib/units/length';

export type Typing = {
  /** The field that keys go to; the first one, unless the pad has this. */
  label?: string;
  /** Typed, and not yet entered. */
  text?: string;
  fault?: string;
  /** The field has just taken a meter's reading. */
  read?: boolean;
  /** The app was left while this text was typed. Only Next or the spare key enters it; other controls drop it. */
  unfinished?: boolean;
};

export type Typed = { typing: Typing };

/** What a control does. A refused step changes nothing, and its reason is shown beside the fields. */
export type Step<State> = (state: State) => Outcome<State>;

export type NumberField<State> = {
  /** Names the field to a screen reader, and tells it from the others. */
  label: string;
  /** Shown above the field in place of the label. */
  caption?: string;
  value: string;
  placeholder?: string;
  /** Only a length in millimetres takes a meter's reading. */
  unit: 'mm' | '°' | '';
  /** Shown faintly: worked out, not entered. */
  derived?: boolean;
  /** May be negative, so the keypad's spare key is ±. */
  signed?: boolean;
  /** What the spare key does otherwise, such as Confirm or Clear. */
  spare?: { label: string; run: Step<State> };
  enter: (text: string, source: Source) => Step<State>;
};

export type Pad<State> = {
  fields: NumberField<State>[];
  /** Next walks through the fields, and runs `next` only after the last. */
  walk?: boolean;
  /** No field is more important than the others, so none is set large. */
  even?: boolean;
  /** Takes a meter's reading in place of the field in focus, whose typed number is entered first. */
  takeReading?: NumberField<State>['enter'];
  nextLabel?: string;
  next: Step<State>;
  previous?: Step<State>;
};

export type PadEvent =
  /** A digit, `.`, `erase`, `spare`, `previous` or `next`. */
  | { type: 'key'; key: string }
  /** From a keyboard: characters taken off the end, and then added. */
  | { type: 'text'; erased: number; added: string }
  | { type: 'focus'; label: string }
  | { type: 'reading'; mm: number };

export const chain =
  <State>(...steps: Step<State>[]): Step<State> =>
  (state) =>
    steps.reduce((outcome, step) => andThen(outcome, step), accept(state));

export const focusOn =
  (label?: string) =>
  <State extends Typed>(state: State): Outcome<State> =>
    accept({ ...state, typing: { label } });

/** A step that saves somewhere else, such as in the store, and leaves the state as it is. */
export const saving =
  (save: () => Outcome<unknown> | void) =>
  <State>(state: State): Outcome<State> => {
    const saved = save();
    return saved && saved.ok === false ? saved : accept(state);
  };

/** A field's `enter`, from how its text is read and how the number is saved. */
export const entering =
  <State>(
    read: (text: string) => Outcome<number>,
    save: (value: number, source: Source) => Step<State>,
  ): NumberField<State>['enter'] =>
  (text, source) =>
  (state) =>
    andThen(read(text), (value) => save(value, source)(state));

export const lengthField = <State>(
  label: string,
  mm: number | undefined,
  save: (mm: number, source: Source) => Step<State>,
  range?: LengthRange,
): NumberField<State> => ({
  label,
  value: mm === undefined ? '' : writeMm(mm),
  unit: 'mm',
  enter: entering((text) => readLength(text, range), save),
});

export const activeField = <State>({ fields }: Pad<State>, typing: Typing): NumberField<State> =>
  fields.find(({ label }) => label === typing.label) ?? fields[0];

type PadOf<State> = (state: State) => Pad<State> | undefined;

function attempt<State extends Typed>(state: State, step: Step<State>): State {
  const outcome = step(state);
  return outcome.ok
    ? outcome.value
    : { ...state, typing: { label: state.typing.label, fault: outcome.reason } };
}

/** Enters what has been typed and, unless that is refused, runs the step. */
export function afterTyping<State extends Typed>(
  padOf: PadOf<State>,
  state: State,
  step: Step<State>,
): State {
  const { label, text, unfinished } = state.typing;
  const pad = text && !unfinished && padOf(state);
  const enter = pad ? activeField(pad, state.typing).enter(text, 'manual') : accept;
  const entered = attempt<State>({ ...state, typing: { label } }, enter);
  return entered.typing.fault ? entered : attempt(entered, step);
}

/** The first key overwrites a field; Next, or any other control, enters it. */
export function reduceTyping<State extends Typed>(padOf: PadOf<State>, state: State, event: PadEvent): State {
  const pad = padOf(state);
  if (!pad) return state;
  const { label, value, unit, signed, spare, enter } = activeField(pad, state.typing);
  const { text = '' } = state.typing;
  const typed = (now: string): State => ({ ...state, typing: { label, text: now } });
  // The number that is entered first can change the pad, so it is asked for again.
  const move = (by: 1 | -1): State =>
    afterTyping(
      () => pad,
      by > 0 ? typed(text) : state,
      (entered) => {
        const { fields, walk, next, previous = accept } = padOf(entered) ?? pad;
        const neighbour = walk && fields[fields.findIndex((field) => field.label === label) + by];
        return neighbour
          ? focusOn(neighbour.label)(entered)
          : chain(focusOn(), by > 0 ? next : previous)(entered);
      },
    );

  if (event.type === 'text')
    return typed(text.slice(0, Math.max(0, text.length - event.erased)) + event.added);
  if (event.type === 'focus')
    return event.label === label ? state : afterTyping(() => pad, state, focusOn(event.label));
  if (event.type === 'reading') {
    const reading = `${event.mm.toFixed(4)} mm`;
    const { takeReading } = pad;
    if (takeReading)
      return afterTyping(padOf, state, (entered) =>
        (padOf(entered)?.takeReading ?? takeReading)(reading, 'laser')(entered),
      );
    return unit === 'mm'
      ? attempt({ ...state, typing: { label, read: true } }, enter(reading, 'laser'))
      : state;
  }
  switch (event.key) {
    case 'next':
      return move(1);
    case 'previous':
      return move(-1);
    case 'erase':
      return typed(text.slice(0, -1));
    case 'spare':
      if (signed) return typed(`-${state.typing.text ?? value}`.replace('--', ''));
      return spare ? afterTyping(() => pad, typed(text), spare.run) : state;
    default:
      return typed(text + event.key);
  }
}
