/** Gives a way to run jobs one after another. One that fails holds up no other. */
export function takeTurns(): <Result>(job: () => Promise<Result>) => Promise<Result> {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.then(
      () => {},
      () => {},
    );
    return result;
  };
}
