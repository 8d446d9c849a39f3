/** Runs asynchronous operations one at a time, in call order. Not re-entrant. */
export class Mutex {
  private tail: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(operation);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
