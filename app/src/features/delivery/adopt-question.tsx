import { useSegments } from 'expo-router';
import { useState } from 'react';
import type { Reports } from '../../engine/reports/reports';
import { useReportsReading } from '../../queries/own-reports';
import { AdoptSheet } from './adopt-sheet';

const awaitingOwner = (reports: Reports) => reports.awaitingOwner();

/**
 * Asks whoever has signed in about each report that was submitted while signed out. It waits while
 * a report or a sign-in is under way. Closed without an answer, it asks again at the next launch.
 */
export function AdoptQuestion() {
  const [place] = useSegments();
  const [putOff, setPutOff] = useState<string[]>([]);
  const waiting = useReportsReading(awaitingOwner)?.filter(({ id }) => !putOff.includes(id));
  if (!waiting?.length || place === 'report' || place === '(auth)') return null;
  return (
    <AdoptSheet
      reports={waiting}
      onClose={() => setPutOff([...putOff, ...waiting.map(({ id }) => id)])}
    />
  );
}
