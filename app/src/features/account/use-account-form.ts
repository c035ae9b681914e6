import { fieldProblems, type FieldProblems } from '@tidecall/core/errors';
import { useState } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { useErrorWords } from '../../hooks/use-error-words';
import { ApiError } from '../../services/api/api-error';

export interface AccountForm<Name extends string, Output = unknown> {
  values: Record<Name, string>;
  problems: FieldProblems;
  /** Why the last request failed, if the server named no field of this form. */
  failure: string | undefined;
  busy: boolean;
  setValue: (name: Name, value: string) => void;
  registerInput: (name: Name, input: TextInput | null) => void;
  focusInput: (name: Name) => void;
  /** Returns the parsed values, or shows their problems and returns undefined. */
  validate: () => Output | undefined;
  submit: () => void;
}

interface FormEdits {
  /** The fields that were changed, and those restored after a request that had changed them. */
  editedNames: string[];
  clearEdits: () => void;
}

/**
 * A form checked by the server's own schema. What the server refuses shows on its field too.
 * A field follows `defaultValues` until it is edited.
 */
export function useAccountForm<Name extends string, Output>(
  schema: v.GenericSchema<unknown, Output>,
  defaultValues: Record<Name, string>,
  send: (output: Output, edits: FormEdits) => Promise<unknown>,
): AccountForm<Name, Output> {
  const { forError } = useErrorWords();
  const [edits, setEdits] = useState<Record<string, string>>({});
  // A request that failed may still have been applied, so these fields' defaults may be stale.
  const [sentNames, setSentNames] = useState<string[]>([]);
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const [isValidated, setIsValidated] = useState(false);
  const [serverProblems, setServerProblems] = useState<FieldProblems>({});
  const [failure, setFailure] = useState<unknown>();
  const [busy, setBusy] = useState(false);

  const values = { ...defaultValues, ...edits };
  const result = v.safeParse(schema, values);
  const schemaProblems = result.success ? {} : fieldProblems(result.issues);

  /** Returns false if `problems` names no field of this form. */
  function focusFirstProblem(problems: FieldProblems): boolean {
    const name = Object.keys(values).find((key) => problems[key]);
    if (name) inputs.get(name)?.focus();
    return name !== undefined;
  }

  function validate() {
    setIsValidated(true);
    setServerProblems({});
    setFailure(undefined);
    focusFirstProblem(schemaProblems);
    return result.success ? result.output : undefined;
  }

  function clearEdits() {
    setEdits({});
    setSentNames([]);
  }

  function showRefusal(error: unknown) {
    const problems = error instanceof ApiError ? error.fields : {};
    setServerProblems(problems);
    if (!focusFirstProblem(problems)) setFailure(error);
  }

  return {
    values,
    problems: { ...serverProblems, ...(isValidated && schemaProblems) },
    failure: forError(failure),
    busy,
    setValue(name, value) {
      const isRestored = value === defaultValues[name] && !sentNames.includes(name);
      setEdits(({ [name]: previousValue, ...others }) =>
        isRestored ? others : { ...others, [name]: value },
      );
      setServerProblems((current) => ({ ...current, [name]: undefined }));
    },
    registerInput: (name, input) => void inputs.set(name, input),
    focusInput: (name) => inputs.get(name)?.focus(),
    validate,
    submit() {
      if (busy) return;
      const output = validate();
      if (output === undefined) return;
      setBusy(true);
      setSentNames(Object.keys(edits));
      void send(output, { editedNames: Object.keys(edits), clearEdits })
        .catch(showRefusal)
        .finally(() => setBusy(false));
    },
  };
}
