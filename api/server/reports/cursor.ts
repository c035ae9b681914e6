import { invalid } from '../http/api-error';

/** A report's place in the order of arrival. */
export interface Arrival {
  receivedAt: Date;
  seq: string;
}

export function writeCursor({ receivedAt, seq }: Arrival): string {
  return `${receivedAt.getTime()}-${seq}`;
}

export function readCursor(cursor: string): Arrival {
  const [, time, seq] = /^(\d{1,13})-(\d{1,18})$/.exec(cursor) ?? [];
  if (!seq) throw invalid({ cursor: 'invalid' });
  return { receivedAt: new Date(Number(time)), seq };
}
