import { Button } from '../../components/button';
import { Notice } from '../../components/notice';

export interface SubmitBarProps {
  label: string;
  form: { busy: boolean; failure: string | undefined; submit: () => void };
}

/** A failure shows beside the button, where the eye already is. */
export function SubmitBar({ label, form }: SubmitBarProps) {
  return (
    <>
      {form.failure !== undefined && <Notice tone="danger" message={form.failure} />}
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
