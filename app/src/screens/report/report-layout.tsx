import { Redirect, Stack, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { rememberStep } from '../../features/draft/draft-step';
import { DraftContext, useDraft } from '../../features/draft/use-draft';
import { useOpenedDraft } from '../../features/draft/use-opened-draft';
import { usePinSearch } from '../../features/position/use-pin-search';
import { usePalette } from '../../hooks/use-palette';
import { EngineBoundary } from '../../providers/engine-boundary';
import { useEngineLoader } from '../../providers/services';
import { EngineFallbackScreen } from '../shell/require-engine';

function ReportStack() {
  const { loadEngine } = useEngineLoader();
  const { page } = usePalette();
  const { identity, form, stage, observe } = useDraft();
  // The phone has moved on since a report was submitted, so its position no longer counts.
  usePinSearch(form, observe, { acceptsFixes: stage !== 'submitted' });

  const screen = useSegments().at(-1);
  useEffect(() => {
    if (stage !== 'draft') return;
    loadEngine()
      .then(({ preferences }) => rememberStep(preferences, identity.id, screen))
      // If this can't be written, nor can the draft, which says so.
      .catch(() => undefined);
  }, [loadEngine, identity, stage, screen]);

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
  if (!draft) return <EngineBoundary fallback={<EngineFallbackScreen />} />;
  return (
    <DraftContext value={draft}>
      <ReportStack />
    </DraftContext>
  );
}
