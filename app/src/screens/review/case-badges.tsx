import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import { applyCorrections } from '@tidecall/core/reports/current-report';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { getResponseReason } from '@tidecall/core/reports/urgency';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { useDevice } from '../../providers/services';
import { useReportedSpecies } from '../../queries/content';

const TICK_INTERVAL_MS = 20 * SECOND_MS;

function formatWait(waitMs: number, t: TFunction) {
  const hours = Math.floor(waitMs / HOUR_MS);
  const minutes = Math.floor((waitMs % HOUR_MS) / MINUTE_MS);
  if (waitMs >= 2 * DAY_MS) return t('review.wait.days', { days: Math.floor(waitMs / DAY_MS) });
  return hours > 0
    ? t('review.wait.hours', { hours, minutes })
    : t('review.wait.minutes', { minutes });
}

function WaitBadge({ since }: { since: string }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  const waitMs = Math.max(0, nowMs - Date.parse(since));
  return <Badge tone="warning" icon="hourglass" label={formatWait(waitMs, t)} />;
}

/** The wait, who has the case or its outcome; why a sighting can't wait; and how many reports it has. */
export function CaseBadges({ report }: { report: ReviewerReport }) {
  const { t } = useTranslation();
  const { state, history, findings, linkedCount } = report;
  const corrected = applyCorrections(report);
  const species = useReportedSpecies(corrected.speciesId);
  const reason = getResponseReason(corrected, species);
  const isClosed = state === 'closed';
  const handlerName = isAcknowledged(state) && !isClosed && history.at(-1)?.byName;
  return (
    <>
      {!isAcknowledged(state) && report.needsResponse && <WaitBadge since={report.receivedAt} />}
      {handlerName && <Badge icon="person" label={handlerName} />}
      {isClosed && findings.outcome && <Badge label={t(`findings.outcomes.${findings.outcome}`)} />}
      {!isClosed && (reason === 'rare_species' || reason === 'turtle_ashore') && (
        <Badge tone="danger" icon="alert-circle" label={t(`review.reason.${reason}`)} />
      )}
      {linkedCount > 0 && (
        <Badge
          tone="info"
          icon="link"
          label={t('review.linkedCount', { number: linkedCount + 1 })}
        />
      )}
    </>
  );
}
