import { afterEach, expect, test, vi } from 'vitest';
import { PRESETS, reviewFilterSchema, toReportFilter } from './review-filter';

afterEach(() => void vi.unstubAllEnvs());

test.each(['UTC', 'Asia/Hong_Kong', 'America/Los_Angeles'])(
  'asks for the whole Hong Kong day on a phone set to %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const typed = reviewFilterSchema.parse({ ...PRESETS.all, from: '7 Jan 2027', to: '2027/1/7' });
    expect(toReportFilter(typed)).toMatchObject({
      from: '2027-01-06T16:00:00.000Z',
      to: '2027-01-07T15:59:59.999Z',
    });
  },
);

test('refuses a last day that comes before the first', () => {
  const { error } = reviewFilterSchema.safeParse({
    ...PRESETS.all,
    from: '2027-1-10',
    to: '2027-1-9',
  });
  expect(error?.issues).toMatchObject([{ path: ['to'], message: 'before_start' }]);
});
