import type { FieldProblem } from '@tidecall/core/errors';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useErrorWords } from '../../hooks/use-error-words';
import { useDraft } from '../draft/use-draft';
import { PhotoField } from './photo-field';
import { useDraftPhotoList } from './photo-list';

/** The report form's photo field. */
export function PhotoStrip({ problem }: { problem?: FieldProblem }) {
  const { t } = useTranslation();
  const { status } = useDraft().form;
  return (
    <PhotoField
      label={isIncident(status) ? t('photos.title') : t('photos.optional')}
      error={useErrorWords().forProblem(problem)}
      list={useDraftPhotoList()}
      onAdd={() => router.navigate('/report/capture?from=details')}
    />
  );
}
