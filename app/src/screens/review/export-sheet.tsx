import { useMutation } from '@tanstack/react-query';
import type { ReportFilter } from '@tidecall/core/reports/request-schemas';
import { hongKongClock } from '@tidecall/core/time';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import { useDevice, useEngine } from '../../providers/services';

export function ExportSheet({ filter, onClose }: { filter: ReportFilter; onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useEngine();
  const { sharing, clock } = useDevice();
  const { mutate, isPending, isError } = useMutation({
    async mutationFn() {
      const baseName = `tidecall-reports-${hongKongClock(clock.now()).date}`;
      await sharing.shareFile(await api.exportSource(filter), baseName, 'csv');
    },
  });
  return (
    <ConfirmSheet
      title={t('review.export.title')}
      message={t('review.export.message')}
      confirmLabel={t('review.export.confirm')}
      busy={isPending}
      error={isError ? t('review.export.failed') : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
