import type { Language } from '../../language';
import type { Species } from '../schemas';
import { trilingual, type Trilingual } from '../trilingual';

/** A species as it is written here. Its id and its place in the guide are derived. */
export type SpeciesEntry = Omit<Species, 'id' | 'order' | 'updatedAt'> & {
  /** Set on an entry that has changed since the first release. */
  updatedAt?: string;
};

export function fieldMarks(...marks: Parameters<typeof trilingual>[]): Trilingual {
  const lines = (language: Language) =>
    marks.map((mark) => trilingual(...mark)[language]).join('\n');
  return trilingual(lines('en'), lines('zh-Hant'), lines('zh-Hans'));
}

export function recordedIn(year: number): Trilingual {
  return trilingual(
    `Local records include one from ${year}.`,
    `本港曾於 ${year} 年錄得。`,
    `香港在 ${year} 年有过记录。`,
  );
}
