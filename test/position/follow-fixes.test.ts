import { isCurrent } from '@tidecall/app/src/models/position/fix-rules';
import { followFixes } from '@tidecall/app/src/features/position/follow-fixes';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createFakeLocator } from '../support/fake-locator';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function follow() {
  const locator = createFakeLocator();
  const current: boolean[] = [];
  const onFailure = vi.fn();
  const stop = followFixes(locator, (fix) => current.push(isCurrent(fix, Date.now())), onFailure);
  return { locator, current, onFailure, stop };
}

it('trusts live fixes on a phone whose clock is five minutes fast', () => {
  const { locator, current } = follow();
  locator.send({ at: Date.now() - 300_000 });
  vi.advanceTimersByTime(1000);
  locator.send({ at: Date.now() - 300_000 });
  expect(current).toEqual([false, true]);
});

it('never trusts old fixes, in a batch or repeated', () => {
  const { locator, current } = follow();
  const at = Date.now() - 300_000;
  locator.send({ at: at - 100 });
  locator.send({ at });
  vi.advanceTimersByTime(1000);
  locator.send({ at });
  expect(current).toEqual([false, false, false]);
});

it('watches again after a failure, but not once stopped', () => {
  const { locator, current, onFailure, stop } = follow();
  const watch = vi.spyOn(locator, 'watch');
  locator.fail();
  vi.advanceTimersByTime(5000);
  locator.send();
  expect(onFailure).toHaveBeenCalledOnce();
  expect(watch).toHaveBeenCalledOnce();
  expect(current).toEqual([true]);

  locator.fail();
  stop();
  vi.runAllTimers();
  expect(locator.isWatching()).toBe(false);
});

it('reports a failure after a minute with no fix, and goes on watching', () => {
  const { locator, onFailure } = follow();
  vi.advanceTimersByTime(60_000);
  expect(onFailure).toHaveBeenCalledOnce();
  expect(locator.isWatching()).toBe(true);
});

it('reports no timeout once a fix has arrived', () => {
  const { locator, onFailure } = follow();
  locator.send();
  vi.runAllTimers();
  expect(onFailure).not.toHaveBeenCalled();
});
