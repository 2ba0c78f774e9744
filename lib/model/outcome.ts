/** The result of anything that can be refused. The reason is a sentence for the user. */
export type Outcome<T> = { ok: true; value: T } | Refusal;
export type Refusal = { ok: false; reason: string };

export const accept = <T>(value: T): Outcome<T> => ({ ok: true, value });
export const refuse = (reason: string): Refusal => ({ ok: false, reason });

export const andThen = <T, U>(outcome: Outcome<T>, next: (value: T) => Outcome<U>): Outcome<U> =>
  outcome.ok ? next(outcome.value) : outcome;
