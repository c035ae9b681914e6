import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import { NON_OCCURRENCE_OUTCOMES, type Outcome } from '@tidecall/core/reports/findings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { readCount } from '../../models/form/to-submission';
import { useCloseSightings } from '../../queries/review';
import { showToast } from '../../stores/toast';
import { ActionSheet, clearErrorsOnChange, useFieldErrors } from './action-sheet';
import { SelectField, SpeciesSelect } from './select-field';

export type Decision = 'accept' | 'correct' | 'reject';

interface Props {
  decision: Decision;
  sightings: ReviewerReport[];
  onClose: () => void;
}

/** Closes several sightings with the same findings. */
export function DecisionSheet({ decision, sightings, onClose }: Props) {
  const { t } = useTranslation();
  const mutation = useCloseSightings();
  const getFieldError = useFieldErrors(mutation.error);
  const [outcome, setOutcome] = useState<Outcome | null>(
    decision === 'reject' ? null : 'sighting_accepted',
  );
  const [speciesId, setSpeciesId] = useState<string | null>(null);
  const [countText, setCountText] = useState('');
  const [processedCount, setProcessedCount] = useState(0);

  async function closeSightings() {
    setProcessedCount(0);
    const findings = { outcome, speciesId: speciesId ?? undefined, count: readCount(countText) };
    const { length: number } = await mutation.mutateAsync({
      sightings,
      findings,
      onProgress: setProcessedCount,
    });
    const skipped = sightings.length - number;
    showToast(
      skipped > 0
        ? t('review.sightings.closedSome', { number, skipped })
        : t('review.sightings.closed', { number }),
    );
  }

  return (
    <ActionSheet
      title={t(`review.sightings.${decision}.title`, { number: sightings.length })}
      subject={{ name: t('review.sightings.title'), path: '/review/sightings' }}
      mutation={mutation}
      hasEdits={speciesId !== null || countText !== ''}
      submitLabel={
        mutation.isPending
          ? t('review.sightings.progress', { number: processedCount, total: sightings.length })
          : t('review.confirm')
      }
      onSubmit={closeSightings}
      onClose={onClose}
    >
      <Text>{t(`review.sightings.${decision}.meaning`)}</Text>
      {decision === 'reject' && (
        <SelectField
          label={t('findings.fields.outcome')}
          error={getFieldError('outcome')}
          options={NON_OCCURRENCE_OUTCOMES}
          getLabel={(option) => t(`findings.outcomes.${option}`)}
          value={outcome}
          onChange={clearErrorsOnChange(mutation, setOutcome)}
        />
      )}
      {decision === 'correct' && (
        <>
          <SpeciesSelect
            label={t('findings.fields.speciesId')}
            emptyLabel={t('review.asReported')}
            error={getFieldError('speciesId')}
            reported={sightings[0]}
            value={speciesId}
            onChange={setSpeciesId}
          />
          <TextField
            label={t('findings.fields.count')}
            placeholder={t('review.asReported')}
            error={getFieldError('count')}
            inputMode="numeric"
            value={countText}
            onChangeText={clearErrorsOnChange(mutation, setCountText)}
          />
        </>
      )}
    </ActionSheet>
  );
}
