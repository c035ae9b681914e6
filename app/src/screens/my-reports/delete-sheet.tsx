import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { useResponseReason } from '../../features/delivery/use-response-reason';
import { useErrorWords } from '../../hooks/use-error-words';
import type { LocalReport } from '../../models/report/stored-report';
import { getDeletionEffect } from '../../models/report/sync-status';
import { useDeleteReport, useRefreshReport } from '../../queries/own-reports';

function useDeletionText(report: LocalReport): { message: string; warning?: string } {
  const { t } = useTranslation();
  const hasAlerted = useResponseReason(report) !== undefined;
  const { outcome, unsentPhotoCount, unsentUpdateCount } = getDeletionEffect(report);
  const describeUnsent = (subject: 'unsentPhotos' | 'unsentUpdates', number: number) =>
    number === 0
      ? []
      : [t(`myReports.delete.${subject}.${number === 1 ? 'one' : 'many'}`, { number })];

  switch (outcome) {
    case 'draft':
    case 'unsent':
      return { message: t(`myReports.delete.${outcome}`) };
    case 'erased': {
      const effect = t(hasAlerted ? 'myReports.delete.erasedIncident' : 'myReports.delete.erased');
      return { message: `${effect}\n\n${t('myReports.delete.unlessAcknowledged')}` };
    }
    case 'anonymised': {
      const losses = [
        ...describeUnsent('unsentPhotos', unsentPhotoCount),
        ...describeUnsent('unsentUpdates', unsentUpdateCount),
      ];
      return { message: t('myReports.delete.anonymised'), warning: losses.join('\n') || undefined };
    }
  }
}

interface Props {
  report: LocalReport;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteSheet({ report, onDeleted, onClose }: Props) {
  const { t } = useTranslation();
  const { mutateAsync, isPending, error } = useDeleteReport(report.id);
  // The outcome depends on the state. With no signal the last known one applies, and the text allows for it.
  useRefreshReport(report.id);

  return (
    <ConfirmSheet
      destructive
      title={t('myReports.delete.title')}
      {...useDeletionText(report)}
      confirmLabel={t('myReports.delete.confirm')}
      busy={isPending}
      error={useErrorWords().forError(error)}
      // The sheet unmounts with its report, and `mutate` would then skip its callback.
      onConfirm={() => void mutateAsync().then(onDeleted, () => undefined)}
      onClose={onClose}
    />
  );
}
