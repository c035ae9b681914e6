import { fieldProblems } from '@tidecall/core/errors';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import * as v from 'valibot';
import { useErrorWords } from '../../hooks/use-error-words';
import { ApiError } from '../../services/api/api-error';

// Not @hookform/resolvers: Metro resolves it as CommonJS, and then bundles both libraries twice.
function createResolver<Typed extends FieldValues, Clean>(
  schema: v.GenericSchema<Typed, Clean>,
): Resolver<Typed, unknown, Clean> {
  return (values) => {
    const result = v.safeParse(schema, values);
    if (result.success) return { values: result.output, errors: {} };
    const errors = Object.entries(fieldProblems(result.issues)).map(([name, message]) => [
      name,
      { type: 'validate', message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Typed> };
  };
}

/** A form checked by the server's own schema. What the server refuses shows on its field too. */
export function useAccountForm<Typed extends FieldValues, Clean>(
  schema: v.GenericSchema<Typed, Clean>,
  defaultValues: DefaultValues<Typed>,
  send: (values: Clean) => Promise<unknown>,
) {
  const { forError } = useErrorWords();
  const form = useForm({ resolver: createResolver(schema), defaultValues });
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
