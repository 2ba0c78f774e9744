import { useEffect, useRef, useState } from 'react';
import { AppState as AppStatus } from 'react-native';
import { useStore } from 'react-redux';

import { draftChanged } from '@/lib/data/storage/drafts';
import type { AppState } from '@/lib/data/store';
import {
  afterTyping,
  reduceTyping,
  type Pad,
  type PadEvent,
  type Step,
  type Typed,
} from '@/lib/editor/typing';
import { accept, refuse } from '@/lib/model/outcome';

import { useAppSelector } from '../records/store-hooks';
import { useLeaving } from '../records/use-leaving';
import { useQuestions } from '../sheets/questions';
import { useStable } from '../ui/use-stable';

type Reduction<State, Event> = {
  initial: State;
  /** Whether a stored half-typed number takes the place of `initial`. */
  resumes?: boolean;
  /** `send` is for what follows later, such as the answer to a question. */
  reduce: (state: State, event: Event, send: (event: Event) => void) => State;
  /** Sent as the screen goes. */
  leave: Event;
  /** Where a half-typed number is stored, so that it outlives a restart, and what is stored with it. */
  draftOf: (state: State) => { key: string; change?: Partial<State> };
};

/** A phone delivers several events between two renders, so each is reduced at once, against the state that the last one left. */
export function useTypedState<State extends Typed, Event>({
  initial,
  resumes = true,
  reduce,
  leave,
  draftOf,
}: Reduction<State, Event>): [State, (event: Event) => State] {
  const store = useStore<AppState>();
  const { report } = useQuestions();
  const resume = (start: State): State => {
    const draft = store.getState().drafts[draftOf(start).key] as Partial<State> | undefined;
    return draft
      ? { ...start, ...draft, typing: { ...draft.typing, unfinished: Boolean(draft.typing?.text) } }
      : start;
  };
  const [state, setState] = useState(() => (resumes ? resume(initial) : initial));
  const latest = useRef(state);
  function receive(event: Event): State {
    const reduced = reduce(latest.current, event, receive);
    if (reduced === latest.current) return reduced;
    const [before, after] = [draftOf(latest.current), draftOf(reduced)];
    if (before.change || after.change)
      store.dispatch(draftChanged({ key: before.key, change: after.change }));
    latest.current = before.key === after.key ? reduced : resume(reduced);
    setState(latest.current);
    return latest.current;
  }
  const send = useStable(receive);
  useEffect(() => {
    const subscription = AppStatus.addEventListener('change', (status) => {
      const { typing } = latest.current;
      if (status !== 'background' || !typing.text) return;
      latest.current = { ...latest.current, typing: { ...typing, unfinished: true } };
      setState(latest.current);
    });
    return () => subscription.remove();
  }, []);
  useLeaving(() => {
    const fault = latest.current.typing.unfinished ? undefined : send(leave).typing.fault;
    if (fault) report(refuse(fault));
  });
  return [state, send];
}

type KeypadState<State> = {
  state: State;
  pad: Pad<State> | undefined;
  send: (event: PadEvent) => void;
  /** For any other control: enters what has been typed and, unless that is refused, runs the step. */
  run: (step: Step<State>) => State;
  /** Changes the state as it is, half-typed number and all. */
  update: (change: (state: State) => State) => State;
};

/** The keypad outside the editor. `padOf` is asked afresh for each event, so it must read from its arguments. */
export function useKeypad<State extends Typed>(
  draftKey: string,
  initial: State,
  padOf: (state: State, app: AppState) => Pad<State> | undefined,
): KeypadState<State> {
  const store = useStore<AppState>();
  const padNow = (now: State): Pad<State> | undefined => padOf(now, store.getState());
  const [state, update] = useTypedState<State, (state: State) => State>({
    initial,
    reduce: (now, change) => change(now),
    leave: (now) => afterTyping(padNow, now, accept),
    draftOf: (now) => ({ key: `keypad:${draftKey}`, change: now.typing.text ? now : undefined }),
  });
  return {
    state,
    pad: useAppSelector((app) => padOf(state, app), { devModeChecks: { stabilityCheck: 'never' } }),
    send: useStable((event: PadEvent) => update((now) => reduceTyping(padNow, now, event))),
    run: (step) => update((now) => afterTyping(padNow, now, step)),
    update,
  };
}
