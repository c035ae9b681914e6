import { Redirect, Stack, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { rememberStep } from '../../features/draft/draft-step';
import { DraftContext, useDraft } from '../../features/draft/use-draft';
import { useOpenedDraft } from '../../features/draft/use-opened-draft';
import { usePinSearch } from '../../features/position/use-pin-search';
import { usePalette } from '../../hooks/use-palette';
import { useEngine } from '../../providers/services';

function ReportStack() {
  const { preferences } = useEngine();
  const { page } = usePalette();
  const { identity, form, stage, observe } = useDraft();
  // The phone has moved on since a report was submitted, so its position no longer counts.
  usePinSearch(form, observe, { acceptsFixes: stage !== 'submitted' });

  const screen = useSegments().at(-1);
  useEffect(() => {
    // If this can't be written, nor can the draft, which says so.
    if (stage === 'draft') rememberStep(preferences, identity.id, screen).catch(() => undefined);
  }, [preferences, identity, stage, screen]);

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}
      // Each screen's address names the report, so a reload comes back to it.
      screenListeners={({ navigation }) => ({
        focus: () => navigation.setParams({ report: identity.id }),
      })}
    />
  );
}

export function ReportLayout() {
  const draft = useOpenedDraft();
  if (draft === null) return <Redirect href="/" />;
  return (
    draft && (
      <DraftContext value={draft}>
        <ReportStack />
      </DraftContext>
    )
  );
}
