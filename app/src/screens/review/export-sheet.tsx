import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/confirm-sheet';
import type { ListQuery } from '../../models/review/review-filter';
import { useShareExport } from '../../queries/review';

export function ExportSheet({ query, onClose }: { query: ListQuery; onClose: () => void }) {
  const { t } = useTranslation();
  const { mutate, isPending, isError } = useShareExport();
  const { order, limit, ...filter } = query;
  return (
    <ConfirmSheet
      title={t('review.export.title')}
      message={t('review.export.message')}
      confirmLabel={t('review.export.confirm')}
      busy={isPending}
      error={isError ? t('review.export.failed') : undefined}
      onConfirm={() => mutate(filter, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
