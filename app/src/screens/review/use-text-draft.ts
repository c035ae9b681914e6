import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { useDevice } from '../../providers/services';
import { useSession } from '../../queries/session';

interface TextDraft {
  text: string;
  /** The last request that carried `text`. The server treats a repeated id as the same request. */
  request?: { id: string; action: string };
}

const useDrafts = create<Partial<Record<string, TextDraft>>>(() => ({}));

export function hasStoredRequest({ history, entries }: ReviewerReport, requestId?: string) {
  return [...history, ...entries].some(({ id }) => id === requestId);
}

/** Typed text, kept in memory across sheets and pages until `report` shows that it was stored. */
export function useTextDraft(report: ReviewerReport, audience: 'reporter' | 'team') {
  const { random } = useDevice();
  const key = [useSession().user?.id, report.id, audience].join();
  const saved = useDrafts((drafts) => drafts[key]);
  const { text, request }: TextDraft =
    saved && !hasStoredRequest(report, saved.request?.id) ? saved : { text: '' };
  return {
    text,
    setText: (typedText: string) => useDrafts.setState({ [key]: { text: typedText } }),
    /** Returns the same id for as long as `action` and the text are unchanged. */
    reserveRequestId(action: string) {
      const id = request?.action === action ? request.id : random.uuid();
      useDrafts.setState({ [key]: { text, request: { id, action } } });
      return id;
    },
  };
}

/** Closes a sheet whose response was lost, once a refresh shows that its request was stored. */
export function useCloseWhenStored(isStored: boolean, onClose: () => void) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (isStored) close();
  }, [isStored]);
}
