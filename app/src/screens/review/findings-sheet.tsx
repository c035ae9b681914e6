import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import { applyCorrections } from '@tidecall/core/reports/current-report';
import {
  CONDITIONS,
  DEAD_OUTCOMES,
  GENERAL_OUTCOMES,
  HUMAN_INTERACTIONS,
  LIVE_OUTCOMES,
  NON_OCCURRENCE_OUTCOMES,
  OUTCOMES,
  diffFindings,
  type Findings,
  type Outcome,
} from '@tidecall/core/reports/findings';
import type { Status } from '@tidecall/core/reports/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { readCount } from '../../models/form/to-submission';
import { useUpdateFindings } from '../../queries/review';
import {
  ActionSheet,
  clearErrorsOnChange,
  getRequestSubject,
  useFieldErrors,
} from './action-sheet';
import { SelectField, SpeciesSelect } from './select-field';

const LIKELY_OUTCOMES: Record<Status, readonly Outcome[]> = {
  sighting: ['sighting_accepted'],
  live_stranded: LIVE_OUTCOMES,
  injured: LIVE_OUTCOMES,
  entangled: LIVE_OUTCOMES,
  dead: DEAD_OUTCOMES,
};

interface OutcomeProps {
  report: ReviewerReport;
  emptyLabel?: string;
  error?: string;
  value: Outcome | null;
  onChange: (outcome: Outcome | null) => void;
}

/** Offers every outcome, since the reported status may be wrong, and those that fit it first. */
export function OutcomeSelect({ report, ...field }: OutcomeProps) {
  const { t } = useTranslation();
  const outcomes = new Set([
    ...LIKELY_OUTCOMES[applyCorrections(report).status],
    ...GENERAL_OUTCOMES,
    ...NON_OCCURRENCE_OUTCOMES,
    ...OUTCOMES,
  ]);
  return (
    <SelectField
      label={t('findings.fields.outcome')}
      options={[...outcomes]}
      getLabel={(outcome) => t(`findings.outcomes.${outcome}`)}
      {...field}
    />
  );
}

export function FindingsSheet({
  report,
  onClose,
}: {
  report: ReviewerReport;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const mutation = useUpdateFindings(report.id);
  const getFieldError = useFieldErrors(mutation.error);
  // Only edited fields are sent, so another reviewer's findings are not overwritten.
  const [edits, setEdits] = useState<Partial<Findings>>({});
  const [countText, setCountText] = useState<string>();
  const findings = { ...report.findings, ...edits };
  const count = countText === undefined ? undefined : (readCount(countText) ?? null);
  const patch = diffFindings(report.findings, { ...edits, count });

  const getLabelProps = (name: keyof Findings) => ({
    label: t(`findings.fields.${name}`),
    error: getFieldError(name),
  });
  const getSelectProps = <Name extends keyof Findings>(name: Name) => ({
    ...getLabelProps(name),
    value: findings[name],
    onChange: (value: Findings[Name]) => setEdits({ ...edits, [name]: value }),
  });

  return (
    <ActionSheet
      title={t('reportView.timeline.findings')}
      subject={getRequestSubject(report)}
      mutation={mutation}
      hasEdits={Object.keys(patch).length > 0}
      submitLabel={t('common.save')}
      onSubmit={() => mutation.mutateAsync(patch)}
      onClose={onClose}
    >
      <Text variant="small" colour="muted">
        {t('findings.audience')}
      </Text>
      <OutcomeSelect
        {...getSelectProps('outcome')}
        report={report}
        emptyLabel={t('findings.notRecorded')}
      />
      <SpeciesSelect
        {...getSelectProps('speciesId')}
        reported={applyCorrections(report)}
        emptyLabel={t('findings.notConfirmed')}
      />
      <TextField
        {...getLabelProps('count')}
        inputMode="numeric"
        value={countText ?? String(findings.count ?? '')}
        onChangeText={clearErrorsOnChange(mutation, setCountText)}
      />
      <SelectField
        {...getSelectProps('condition')}
        options={CONDITIONS}
        getLabel={(condition) => t(`findings.conditions.${condition}`)}
        emptyLabel={t('findings.notRecorded')}
      />
      <SelectField
        {...getSelectProps('humanInteraction')}
        options={HUMAN_INTERACTIONS}
        getLabel={(interaction) => t(`findings.interactions.${interaction}`)}
        emptyLabel={t('findings.notExamined')}
      />
      <TextField
        {...getLabelProps('caseNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={findings.caseNumber ?? ''}
        onChangeText={clearErrorsOnChange(mutation, (caseNumber) =>
          setEdits({ ...edits, caseNumber }),
        )}
      />
    </ActionSheet>
  );
}
