import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDraft } from '../../../features/draft/use-draft';
import { standingProblems, type FormProblems } from '../../../models/form/to-submission';

interface Options {
  /** What the server said of the last Submit. */
  refusal: FormProblems | null | undefined;
  onProblems: (problems: FormProblems) => void;
  onNotSaved: () => void;
}

export function useSubmit({ refusal, onProblems, onNotSaved }: Options) {
  const draft = useDraft();
  const navigation = useNavigation();
  const hasSubmitted = useRef(false);
  const [judged, setJudged] = useState({ form: draft.form, problems: null as FormProblems | null });

  async function submit() {
    Keyboard.dismiss();
    // No tap is dropped: `draft.submit` is idempotent, so only the navigation needs a guard.
    const result = await draft.submit();
    if (hasSubmitted.current) return;
    void notificationAsync(NotificationFeedbackType[result?.ok ? 'Success' : 'Error']);
    if (result?.ok) {
      hasSubmitted.current = true;
      // The steps are dropped, so that going back from Confirmation leaves the flow.
      navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: 'confirmation' }] } });
      if (result.needsSignIn) router.push(`/sign-in?reportId=${draft.identity.id}`);
      return;
    }
    if (!result) return onNotSaved();
    setJudged({ form: draft.form, problems: result.problems });
    onProblems(result.problems);
  }

  const problems = standingProblems(judged.problems ?? refusal ?? {}, judged.form, draft.form);
  return { problems, submit: () => void submit() };
}
