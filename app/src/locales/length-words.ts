import type { TFunction } from 'i18next';

/** Rounded up, so that an accuracy never reads better than it is. */
export function lengthWords(t: TFunction, metres: number): string {
  return metres < 1000
    ? t('position.metres', { number: Math.ceil(metres) })
    : t('position.kilometres', { number: Math.ceil(metres / 100) / 10 });
}
