import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { Heading } from '../../components/text';
import { ReportPhotos } from '../../features/report-view/report-photos';
import type { LocalReport } from '../../models/report/stored-report';
import { photoDeliveriesOf } from '../../models/report/sync-status';

/** Shows the photos that a late edit added, which the server's record does not list. */
export function UnsentPhotos({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const listedPhotos = photoDeliveriesOf(report);
  const unsentPhotos = report.form.photos
    .filter(
      ({ id, fileName }) =>
        !listedPhotos.some((listed) => listed.id === id || listed.local?.fileName === fileName),
    )
    .map(({ id, fileName }) => ({ id, fileName, reportId: report.id, stored: 'none' as const }));
  if (unsentPhotos.length === 0) return null;
  return (
    <Card>
      <Heading>{t('myReports.unsentPhotos')}</Heading>
      <ReportPhotos photos={unsentPhotos} />
    </Card>
  );
}
