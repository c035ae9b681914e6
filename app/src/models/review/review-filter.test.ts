import { afterEach, expect, test, vi } from 'vitest';
import { EMPTY_FILTER, buildListQuery } from './review-filter';

afterEach(() => void vi.unstubAllEnvs());

test.each(['UTC', 'Asia/Hong_Kong', 'America/Los_Angeles'])(
  'asks for the whole Hong Kong day on a phone set to %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const days = { from: '2027-01-07', to: '2027-01-07' };
    expect(buildListQuery({ ...EMPTY_FILTER, days })).toMatchObject({
      from: '2027-01-06T16:00:00.000Z',
      to: '2027-01-07T15:59:59.999Z',
    });
  },
);
