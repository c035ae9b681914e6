import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { Heading } from '../../components/text';
import { SeaMapPreview } from '../chart/sea-map-preview';
import { PositionReadout } from '../position/position-readout';
import type { ReportFacts } from './report-facts';

export function ReportPlace({ facts: { spot, locationEstimated } }: { facts: ReportFacts }) {
  const { t } = useTranslation();
  if (!spot) return null;
  return (
    <Card>
      <Heading>{t('position.title')}</Heading>
      <SeaMapPreview pin={spot} />
      <PositionReadout position={spot} estimated={locationEstimated} />
    </Card>
  );
}
