/** Runs jobs one after another. One that hangs is given up, so that it cannot hold back the rest. */
export function createQueue(patienceMs: number): <T>(job: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>) => {
    const start = (): Promise<T> =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error('It took too long.')), patienceMs);
        job()
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      });
    const turn = last.then(start);
    last = turn.then(
      () => undefined,
      () => undefined,
    );
    return turn;
  };
}
