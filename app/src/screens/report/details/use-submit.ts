import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { standingProblems, type FormProblems } from '../../../features/draft/to-submission';
import { useDraft } from '../../../features/draft/use-draft';

interface Options {
  /** What the server said of the last Submit. */
  refusal: FormProblems | null | undefined;
  onProblems: (problems: FormProblems) => void;
  onNotSaved: () => void;
}

export function useSubmit({ refusal, onProblems, onNotSaved }: Options) {
  const draft = useDraft();
  const navigation = useNavigation();
  const isUnderWay = useRef(false);
  const [judged, setJudged] = useState({ form: draft.form, problems: null as FormProblems | null });

  async function submit() {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    Keyboard.dismiss();
    const result = await draft.submit();
    void notificationAsync(NotificationFeedbackType[result?.ok ? 'Success' : 'Error']);
    if (result?.ok) {
      // The steps are dropped, so that going back from Confirmation leaves the flow.
      navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: 'confirmation' }] } });
      if (result.needsSignIn) router.push(`/sign-in?reportId=${draft.identity.id}`);
      return;
    }
    isUnderWay.current = false;
    if (!result) return onNotSaved();
    setJudged({ form: draft.form, problems: result.problems });
    onProblems(result.problems);
  }

  const problems = standingProblems(judged.problems ?? refusal ?? {}, judged.form, draft.form);
  return { problems, submit: () => void submit() };
}
