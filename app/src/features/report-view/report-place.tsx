import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { Heading } from '../../components/text';
import type { MapTrack } from '../../services/map/map-surface';
import { SeaMapPreview } from '../chart/sea-map-preview';
import { PositionReadout } from '../position/position-readout';
import type { ReportFacts } from './report-facts';

interface Props {
  facts: Pick<ReportFacts, 'spot' | 'locationEstimated'>;
  tracks?: MapTrack[];
  /** Buttons under the position. */
  children?: ReactNode;
}

export function ReportPlace({ facts: { spot, locationEstimated }, tracks, children }: Props) {
  const { t } = useTranslation();
  if (!spot) return null;
  return (
    <Card>
      <Heading>{t('position.title')}</Heading>
      <SeaMapPreview pin={spot} tracks={tracks} />
      <PositionReadout position={spot} estimated={locationEstimated} />
      {children}
    </Card>
  );
}
