import { reportFormSchema } from '@tidecall/app/src/models/form/report-form-schema';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { createDraft, OFF_LAMMA, OFF_TAI_O } from './draft-driver';
import storedForms from './fixtures/forms-1.0.0.json';

function openStoredForm(name: string) {
  const draft = createDraft();
  draft.form = v.parse(reportFormSchema, storedForms[name]);
  return draft;
}

it.each(Object.keys(storedForms))('a form stored by 1.0.0 opens whole: %s', (name) => {
  expect(openStoredForm(name).form).toMatchObject(storedForms[name]);
});

it('a 1.0.0 draft made on the spot keeps its time and pin when a photo is added', () => {
  const draft = openStoredForm('onTheSpot');
  draft.takePhoto(300, OFF_TAI_O);
  expect(draft.submit().submission).toMatchObject({
    ...OFF_TAI_O,
    accuracyM: 8,
    locationEstimated: false,
    observedAt: storedForms.onTheSpot.observedAt,
  });
});

it('a 1.0.0 draft keeps its answers, so nothing is asked again', () => {
  expect(openStoredForm('answered').submit().submission).toMatchObject(OFF_LAMMA);
});

it('a 1.0.0 draft keeps its open question', () => {
  expect(openStoredForm('unanswered').getPlaceQuestion().doubt).toBe('sharper_fix');
});
