import { inLanguage } from '@tidecall/core/language';
import { metresBetween } from '@tidecall/core/position/distance';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { Notice } from '../../components/notice';
import { Heading, Text } from '../../components/text';
import { useRequestObserver } from '../../features/alerts/failure-banner';
import { getRecordFacts } from '../../features/report-view/report-facts';
import { useErrorWords } from '../../hooks/use-error-words';
import { useLanguage } from '../../hooks/use-language';
import { lengthWords } from '../../locales/length-words';
import {
  createCase,
  getCaseId,
  getCasePosition,
  groupIntoCases,
  planLinks,
  type AnimalCase,
  type LinkChange,
} from '../../models/review/animal-case';
import { useChangeLinks, type useNearbyReports } from '../../queries/review';
import { getRequestSubject, useFieldErrors } from './action-sheet';
import { ReportRow, toggleId } from './report-row';
import { UnreadableNotice } from './unreadable-notice';

const COLLAPSED_ROW_COUNT = 3;

interface Props {
  animalCase: AnimalCase;
  nearby: ReturnType<typeof useNearbyReports>;
}

/** Lists the reports that are linked to this one, and those nearby that could be. */
export function SameAnimalCard({ animalCase, nearby }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { report } = animalCase;
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isExpanded, setIsExpanded] = useState(false);
  const { mutateAsync, isPending, error } = useChangeLinks();
  const observeRequest = useRequestObserver(getRequestSubject(report));
  const { forError } = useErrorWords();
  const errorMessage = useFieldErrors(error)('leadId') ?? forError(error);

  const linkedCases = animalCase.reports
    .filter(({ id }) => id !== report.id)
    .map((linked) => createCase(linked));
  const candidates = groupIntoCases(
    nearby.data?.items.filter((other) => getCaseId(other) !== animalCase.id) ?? [],
  );
  const selected = candidates.filter(({ id }) => selectedIds.includes(id));
  const rowLimit = isExpanded ? Infinity : COLLAPSED_ROW_COUNT;
  const emptyText = nearby.data
    ? t('review.same.none')
    : (forError(nearby.error) ?? t('common.loading'));

  const changeLinks = (changes: LinkChange[]) =>
    observeRequest(mutateAsync(changes), () => setSelectedIds([]));

  function formatCaption(other: AnimalCase) {
    const distanceM = metresBetween(getCasePosition(createCase(report)), getCasePosition(other));
    return [
      inLanguage(STATUS_NAMES[getRecordFacts(other.report).status], language),
      t('review.same.distance', { length: lengthWords(t, distanceM) }),
      other.reports.length > 1 && t('review.linkedCount', { number: other.reports.length }),
      other.report.state === 'closed' && t('reportView.state.closed'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Card>
      <Heading>{t('review.same.title')}</Heading>
      {linkedCases.length > 0 && <Text variant="label">{t('review.same.linked')}</Text>}
      {linkedCases.slice(0, rowLimit).map((linked) => (
        <ReportRow
          key={linked.report.id}
          animalCase={linked}
          caption={formatCaption(linked)}
          trailing={
            linked.report.leadId && (
              <IconButton
                icon="unlink"
                label={t('review.same.unlink', { code: linked.report.refCode })}
                className="-mx-2"
                disabled={isPending}
                onPress={() => changeLinks([{ reportId: linked.report.id, leadId: null }])}
              />
            )
          }
        />
      ))}
      {report.leadId && (
        <Button
          variant="secondary"
          icon="unlink"
          label={t('review.same.unlinkThis')}
          disabled={isPending}
          onPress={() => changeLinks([{ reportId: report.id, leadId: null }])}
        />
      )}
      {linkedCases.length > 0 && <Text variant="label">{t('review.same.notLinked')}</Text>}
      <Text variant="small" colour="muted">
        {candidates.length > 0 ? t('review.same.hint') : emptyText}
      </Text>
      {candidates.slice(0, rowLimit).map((candidate) => (
        <ReportRow
          key={candidate.id}
          animalCase={candidate}
          caption={formatCaption(candidate)}
          checkbox={{
            isChecked: selectedIds.includes(candidate.id),
            onToggle: () => setSelectedIds((ids) => toggleId(ids, candidate.id)),
          }}
        />
      ))}
      {Math.max(linkedCases.length, candidates.length) > rowLimit && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t('review.same.showAll', { number: linkedCases.length + candidates.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <UnreadableNotice reports={nearby.data?.unreadable} />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {selected.length > 0 && (
        <Button
          icon="link"
          label={t('review.same.link', { number: selected.length })}
          busy={isPending}
          onPress={() => changeLinks(planLinks(animalCase, selected))}
        />
      )}
    </Card>
  );
}
