import { useQuery } from '@tanstack/react-query';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import { useSession } from '../../hooks/use-session';
import { useEngine } from '../../providers/services';
import { unansweredQuery } from './review-queries';

const NONE: Report[] = [];

export function useCanReview(): boolean {
  const { user, expired } = useSession();
  return user?.role === 'reviewer' && !expired;
}

/** The newest incidents that nobody has acknowledged. There are none for a reporter. */
export function useUnanswered(): Report[] {
  const enabled = useCanReview();
  const { data } = useQuery({ ...unansweredQuery(useEngine()), enabled });
  return enabled && data ? data.items : NONE;
}
