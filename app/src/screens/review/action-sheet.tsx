import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import type { IconName } from '../../components/icon';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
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
  submitLabel,
  submitIcon = 'checkmark',
  onSubmit,
  ...sheet
}: Props) {
  const observeRequest = useRequestObserver(subject);
  const errorMessage = useErrorWords().forError(mutation.error);
  const footer = (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={submitLabel}
        icon={submitIcon}
        busy={mutation.isPending}
        onPress={() => observeRequest(onSubmit(), sheet.onClose)}
      />
    </>
  );
  return <Sheet footer={footer} {...sheet} />;
}
