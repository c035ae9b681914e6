import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { invalidateLocalReports } from './own-reports';

const flushPromises = () => new Promise(setImmediate);

/** A local query whose first read is in flight when the reports change. */
function changeDuringRead() {
  const client = new QueryClient();
  const pendingReads = [];
  const observer = new QueryObserver(client, {
    queryKey: ['local-reports', null, 'list'],
    queryFn: () => new Promise((resolve) => pendingReads.push(resolve)),
  });
  observer.subscribe(() => undefined);
  void invalidateLocalReports(client);
  return async (value: string) => {
    pendingReads.shift()(value);
    await flushPromises();
    return observer.getCurrentResult().data;
  };
}

test('a change does not discard the read in flight', async () => {
  const finishRead = changeDuringRead();
  expect(await finishRead('before')).toBe('before');
});

test('a read that began before a change is repeated', async () => {
  const finishRead = changeDuringRead();
  await finishRead('before');
  expect(await finishRead('after')).toBe('after');
});
