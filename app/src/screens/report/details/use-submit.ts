import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { rememberActivity } from '../../../features/draft/days-activity';
import { useDraft } from '../../../features/draft/use-draft';
import { waitForPhotoSaves } from '../../../features/photos/use-photo-intake';
import { getUnresolvedProblems, type FormProblems } from '../../../models/form/to-submission';
import { useDevice, useEngine } from '../../../providers/services';

interface Options {
  /** What the server said of the last Submit. */
  refusal: FormProblems | null | undefined;
  onProblems: (problems: FormProblems) => void;
  onNotSaved: () => void;
}

export function useSubmit({ refusal, onProblems, onNotSaved }: Options) {
  const draft = useDraft();
  const engine = useEngine();
  const { clock } = useDevice();
  const navigation = useNavigation();
  const hasSubmitted = useRef(false);
  const [failed, setFailed] = useState({ form: draft.form, problems: null as FormProblems | null });

  async function submit() {
    Keyboard.dismiss();
    await waitForPhotoSaves();
    // No tap is dropped: `draft.submit` is idempotent, so only the navigation needs a guard.
    const result = await draft.submit();
    if (hasSubmitted.current) return;
    void notificationAsync(NotificationFeedbackType[result?.ok ? 'Success' : 'Error']);
    if (result?.ok) {
      hasSubmitted.current = true;
      // On a storage failure, the next report asks for the activity again.
      rememberActivity(engine, draft.form, new Date(clock.now())).catch(() => undefined);
      // The steps are dropped, so that going back from Confirmation leaves the flow.
      navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: 'confirmation' }] } });
      if (result.needsSignIn) router.push(`/sign-in?reportId=${draft.identity.id}`);
      return;
    }
    if (!result) return onNotSaved();
    setFailed({ form: draft.form, problems: result.problems });
    onProblems(result.problems);
  }

  const problems = getUnresolvedProblems(
    { form: failed.form, problems: failed.problems ?? refusal ?? {} },
    draft.form,
    { ...draft.identity, revision: 1, now: new Date(clock.now()) },
  );
  return { problems, submit: () => void submit() };
}
