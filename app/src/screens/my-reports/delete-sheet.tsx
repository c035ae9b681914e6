import { useMutation } from '@tanstack/react-query';
import { deletionOutcome } from '@tidecall/core/reports/state-machine';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { useErrorWords } from '../../hooks/use-error-words';
import type { LocalReport } from '../../models/report/stored-report';
import { useEngine } from '../../providers/services';

function outcomeWords({ server, outgoing }: LocalReport, t: TFunction) {
  if (!server) return outgoing ? t('myReports.delete.unsent') : t('myReports.delete.draft');
  if (deletionOutcome(server.state) === 'anonymised') return t('myReports.delete.anonymised');
  const erased = isIncident(server.status) ? 'erasedIncident' : 'erased';
  return `${t(`myReports.delete.${erased}`)}\n\n${t('myReports.delete.unlessAcknowledged')}`;
}

interface Props {
  report: LocalReport;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteSheet({ report, onDeleted, onClose }: Props) {
  const { t } = useTranslation();
  const { reports } = useEngine();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => reports.remove(report.id),
    onSuccess: onDeleted,
  });
  // The outcome turns on the state. With no signal the last known one stands, and the words allow for it.
  useEffect(() => void reports.refreshOne(report.id).catch(() => undefined), [reports, report.id]);

  return (
    <ConfirmSheet
      destructive
      title={t('myReports.delete.title')}
      message={outcomeWords(report, t)}
      confirmLabel={t('myReports.delete.confirm')}
      busy={isPending}
      error={useErrorWords().forError(error)}
      onConfirm={() => mutate()}
      onClose={onClose}
    />
  );
}
