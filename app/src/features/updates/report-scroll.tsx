import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import type { ScrollView } from 'react-native';
import { ScreenScroll } from '../../components/screen';
import type { LocalReport } from '../../models/report/stored-report';
import { useMarkSeen } from '../../queries/own-reports';
import { OutcomeNotice } from '../report-view/outcome-notice';
import { findLatestMessage, LatestMessage } from './latest-message';

/**
 * The body of Confirmation and Report detail, headed by the outcome and the team's latest message.
 * It returns to the top when a message arrives and on return from an edit or an update.
 */
export function ReportScroll({ report, children }: PropsWithChildren<{ report: LocalReport }>) {
  const scrollRef = useRef<ScrollView>(null);
  const messageId = findLatestMessage(report.server)?.id;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [messageId, isFocused]);
  useMarkSeen(report);
  return (
    <ScreenScroll ref={scrollRef}>
      <LatestMessage report={report.server} />
      <OutcomeNotice report={report.server} />
      {children}
    </ScreenScroll>
  );
}
