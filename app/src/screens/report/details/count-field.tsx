import { MAX_COUNT, MIN_COUNT } from '@tidecall/core/reports/limits';
import { submissionSchema } from '@tidecall/core/reports/request-schemas';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Field } from '../../../components/field';
import { TextBox } from '../../../components/text-field';
import { useDraft } from '../../../features/draft/use-draft';
import { useErrorWords } from '../../../hooks/use-error-words';
import { withCountStep } from '../../../models/form/form-changes';
import { readCount } from '../../../models/form/to-submission';
import { Stepper } from './stepper';

export function CountField({ error: submitError }: { error?: string }) {
  const { t } = useTranslation();
  const { forProblem } = useErrorWords();
  const { form, updateForm } = useDraft();
  const count = readCount(form.count);
  // An empty box is on its way to a number, so only Submit objects to it.
  const typed = v.safeParse(v.optional(submissionSchema.entries.count), count);
  const error = submitError ?? forProblem(typed.issues?.[0].message);
  const step = (by: number) => () => updateForm((held) => withCountStep(held, by));
  return (
    <Field label={t('details.count')} error={error}>
      <Stepper
        down={{ label: t('details.fewer'), disabled: count === MIN_COUNT, onPress: step(-1) }}
        up={{ label: t('details.more'), disabled: count === MAX_COUNT, onPress: step(1) }}
      >
        <TextBox
          selectTextOnFocus
          label={t('details.count')}
          inputMode="numeric"
          returnKeyType="done"
          className="text-center font-extrabold"
          invalid={error !== undefined}
          accessibilityHint={error}
          value={form.count}
          onChangeText={(text) => updateForm((held) => ({ ...held, count: text }))}
        />
      </Stepper>
    </Field>
  );
}
