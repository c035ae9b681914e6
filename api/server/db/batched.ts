import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/**
 * Lets the requests of one turn of the event loop share a statement. A request on its own waits for
 * nothing. `run` gives one result for each input, in order.
 */
export function batched<Input, Result>(run: (inputs: readonly Input[]) => Promise<Result[]>) {
  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (input: Input) => loader.load(input);
}
