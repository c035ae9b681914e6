import type { FieldProblem } from '@tidecall/core/errors';
import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Field } from '../../components/field';
import { useErrorWords } from '../../hooks/use-error-words';
import type { ReportForm, UpdateForm } from '../../models/form/report-form';
import { PhotoRow } from './photo-row';
import { AddTile } from './photo-tile';

interface Props {
  form: ReportForm;
  updateForm: UpdateForm;
  problem?: FieldProblem;
}

const openCapture = () => router.navigate('/report/capture?from=details');

/** The form's photo field. */
export function PhotoStrip({ form, updateForm, problem }: Props) {
  const { t } = useTranslation();
  const { photos, status } = form;
  const estimated = photos.flatMap((photo, index) => (photo.locationEstimated ? index + 1 : []));
  return (
    <Field
      label={isIncident(status) ? t('photos.title') : t('photos.optional')}
      hint={
        estimated.length > 0 ? t('photos.estimated', { numbers: estimated.join(', ') }) : undefined
      }
      error={useErrorWords().forProblem(problem)}
    >
      {photos.length === 0 ? (
        <Button label={t('photos.add')} icon="camera" variant="secondary" onPress={openCapture} />
      ) : (
        <PhotoRow form={form} updateForm={updateForm}>
          {photos.length < MAX_PHOTOS && <AddTile onPress={openCapture} />}
        </PhotoRow>
      )}
    </Field>
  );
}
