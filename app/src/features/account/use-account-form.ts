import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { ZodType } from 'zod';
import { useErrorWords } from '../../hooks/use-error-words';
import { ApiError } from '../../services/api/api-error';

/** A form checked by the server's own schema. What the server refuses shows on its field too. */
export function useAccountForm<Typed extends FieldValues, Clean>(
  schema: ZodType<Clean, Typed>,
  defaultValues: DefaultValues<Typed>,
  send: (values: Clean) => Promise<unknown>,
) {
  const { forError } = useErrorWords();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<unknown>();
  const busy = form.formState.isSubmitting;

  function showRefusal(error: unknown) {
    const refused = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => name in defaultValues,
    );
    for (const [name, message] of refused) {
      form.setError(name as Path<Typed>, { message }, { shouldFocus: true });
    }
    if (refused.length === 0) setFailure(error);
  }

  function submit() {
    if (busy) return;
    setFailure(undefined);
    void form.handleSubmit((values) => send(values).catch(showRefusal))();
  }

  return { ...form, busy, submit, failure: forError(failure) };
}
