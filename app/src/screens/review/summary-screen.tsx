import { inLanguage } from '@tidecall/core/language';
import { GROUP_NAMES } from '@tidecall/core/reports/status-names';
import { hongKongClock } from '@tidecall/core/time';
import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { goBack } from '../../components/go-back';
import { IconButton } from '../../components/icon-button';
import { Screen, ScreenScroll } from '../../components/screen';
import { Spinner } from '../../components/spinner';
import { Heading, Text } from '../../components/text';
import { LoadFailure } from '../../features/report-view/load-failure';
import { StaleNotice } from '../../features/report-view/stale-notice';
import { useLanguage } from '../../hooks/use-language';
import { countReports, type SpeciesSummary } from '../../models/review/species-summary';
import { useDevice } from '../../providers/services';
import { useReportedSpecies } from '../../queries/content';
import { useCanReview, useYearSummary } from '../../queries/review';
import { ReviewersOnly } from './reviewers-only';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;

// Top of the bar first. An outline and a fill, so that colour is not the only cue.
const SERIES = [
  { name: 'incidents', className: 'border-2 border-danger bg-danger-tint' },
  { name: 'sightings', className: 'bg-accent' },
] as const;

/** Twelve columns leave no room for scaled text, so each column also has an accessibility label. */
function MonthlyBars({ months }: Pick<SpeciesSummary, 'months'>) {
  const { t } = useTranslation();
  const heightPerReport = MAX_BAR_HEIGHT / Math.max(...months.map(countReports));
  return (
    <View className="flex-row items-end">
      {months.map((counts, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={t('review.summary.month', { month: index + 1, ...counts })}
          className="flex-1"
        >
          <Text
            allowFontScaling={false}
            className="text-center text-[11px] font-bold leading-[16px]"
          >
            {countReports(counts) || ''}
          </Text>
          <View className="border-b border-edge px-0.5">
            {SERIES.filter(({ name }) => counts[name] > 0).map(({ name, className }) => (
              <View
                key={name}
                className={className}
                style={{ height: Math.max(MIN_BAR_HEIGHT, counts[name] * heightPerReport) }}
              />
            ))}
          </View>
          <Text
            colour="muted"
            allowFontScaling={false}
            className="text-center text-[12px] leading-[20px]"
          >
            {index + 1}
          </Text>
        </View>
      ))}
    </View>
  );
}

function SpeciesCard({ summary }: { summary: SpeciesSummary }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { speciesId, group } = summary;
  const species = useReportedSpecies(speciesId);
  const unidentifiedName =
    group === 'unknown'
      ? t('reportView.unknownAnimal')
      : t('review.summary.noSpecies', { group: inLanguage(GROUP_NAMES[group], language) });
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Heading className="shrink">
          {species ? inLanguage(species.commonName, language) : (speciesId ?? unidentifiedName)}
        </Heading>
        {species?.presence === 'rare' && (
          <Badge tone="info" label={t('review.reason.rare_species')} />
        )}
      </View>
      <MonthlyBars months={summary.months} />
      <View className="flex-row flex-wrap gap-x-4">
        {SERIES.filter(({ name }) => summary[name] > 0).map(({ name, className }) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View className={clsx('h-3 w-3', className)} />
            <Text variant="caption" colour="muted">
              {t(`review.summary.${name}`, { number: summary[name] })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function YearSummary({ year }: { year: number }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useYearSummary(year);
  if (!data) return error ? <LoadFailure error={error} retry={refetch} /> : <Spinner />;
  if (data.length === 0) {
    return (
      <EmptyState
        scene="no-reports"
        title={t('review.summary.emptyTitle', { year })}
        message={t('review.summary.emptyMessage')}
      />
    );
  }
  return (
    <>
      <StaleNotice error={error} />
      <Text variant="small" colour="muted">
        {t('review.summary.caveat')}
      </Text>
      {data.map((summary) => (
        <SpeciesCard key={summary.id} summary={summary} />
      ))}
    </>
  );
}

export function SummaryScreen() {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const currentYear = Number(hongKongClock(clock.now()).date.slice(0, 'YYYY'.length));
  const [year, setYear] = useState(currentYear);
  if (!useCanReview()) return <ReviewersOnly />;

  const yearStepper = (
    <View className="flex-row items-center">
      <IconButton
        icon="caret-back"
        className="max-w-11"
        label={t('review.summary.previousYear')}
        onPress={() => setYear(year - 1)}
      />
      <Text role="status" variant="heading" allowFontScaling={false} className="text-[19px]">
        {year}
      </Text>
      <IconButton
        icon="caret-forward"
        className="max-w-11"
        label={t('review.summary.nextYear')}
        disabled={year >= currentYear}
        onPress={() => setYear(year + 1)}
      />
    </View>
  );
  return (
    <Screen title={t('review.summary.title')} onBack={goBack} action={yearStepper}>
      <ScreenScroll>
        <YearSummary year={year} />
      </ScreenScroll>
    </Screen>
  );
}
