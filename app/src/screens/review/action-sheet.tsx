import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import type { IconName } from '../../components/icon';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useRequestObserver, type RequestSubject } from '../../features/alerts/failure-banner';
import { useErrorWords } from '../../hooks/use-error-words';
import { failedWith } from '../../services/api/api-error';

export const getRequestSubject = ({ id, refCode }: ReviewerReport): RequestSubject => ({
  name: refCode,
  path: `/review/${id}`,
});

/** Returns a look-up of the message for each field that `error` refuses. */
export function useFieldErrors(error: unknown) {
  const { forProblem } = useErrorWords();
  return (fieldName: string) =>
    failedWith(error, 'validation_failed') ? forProblem(error.fields[fieldName]) : undefined;
}

/** Wraps a field's `onChange`, so that an edit clears the validation errors of `mutation`. */
export function clearErrorsOnChange<Value>(
  mutation: { error: unknown; reset: () => void },
  onChange: (value: Value) => void,
) {
  return (value: Value) => {
    if (failedWith(mutation.error, 'validation_failed')) mutation.reset();
    onChange(value);
  };
}

interface Props {
  title: string;
  subject: RequestSubject;
  mutation: { isPending: boolean; error: unknown };
  /** Whether closing would lose input. If so, the sheet asks first. */
  hasEdits?: boolean;
  submitLabel: string;
  submitIcon?: IconName;
  onSubmit: () => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that sends one change and closes on success. It can be closed while the request runs. */
export function ActionSheet({
  subject,
  mutation,
  hasEdits = false,
  submitLabel,
  submitIcon = 'checkmark',
  onSubmit,
  onClose,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const observeRequest = useRequestObserver(subject);
  const errorMessage = useErrorWords().forError(mutation.error);

  // Both branches return a Sheet at the root, so one Modal stays mounted: iOS can't present a Modal
  // while another is being dismissed.
  if (isConfirmingDiscard) {
    const resumeEditing = () => setIsConfirmingDiscard(false);
    const choices = (
      <>
        <Button variant="alarm" label={t('review.unsaved.discard')} onPress={onClose} />
        <Button variant="secondary" label={t('review.unsaved.resume')} onPress={resumeEditing} />
      </>
    );
    return (
      <Sheet title={t('review.unsaved.title')} footer={choices} onClose={resumeEditing}>
        <Text>{t('review.unsaved.message')}</Text>
      </Sheet>
    );
  }

  function requestClose() {
    if (hasEdits && !mutation.isPending) setIsConfirmingDiscard(true);
    else onClose();
  }

  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={submitLabel}
        icon={submitIcon}
        busy={mutation.isPending}
        onPress={() => observeRequest(onSubmit(), onClose)}
      />
    </>
  );
  return <Sheet footer={footer} onClose={requestClose} {...sheet} />;
}
