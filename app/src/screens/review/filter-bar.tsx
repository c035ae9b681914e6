import { inLanguage } from '@tidecall/core/language';
import { GROUP_NAMES, STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/badge';
import { Chip } from '../../components/chip';
import { useSpeciesName } from '../../features/report-view/use-report-words';
import { useLanguage } from '../../hooks/use-language';
import {
  PRESET_NAMES,
  type ReviewFilter,
  type ReviewView,
} from '../../models/review/review-filter';

function FilterBadges({
  filter: { state, status, group, speciesId, days },
}: {
  filter: ReviewFilter;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const labels = [
    days && t('review.filter.since', { day: days.from }),
    days?.to && t('review.filter.until', { day: days.to }),
    ...status.map((each) => inLanguage(STATUS_NAMES[each], language)),
    ...group.map((each) => inLanguage(GROUP_NAMES[each], language)),
    useSpeciesName()(speciesId),
    ...state.map((each) => t(`reportView.state.${each}`)),
  ];
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {labels.map(
        (label) => label && <Badge key={label} tone="info" icon="funnel" label={label} />,
      )}
    </View>
  );
}

interface Props {
  view: ReviewView;
  onChange: (view: ReviewView) => void;
}

/** The everyday filters as chips. Any other is spelt out beneath them. */
export function FilterBar({ view, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <View role="radiogroup" aria-label={t('review.show')} className="flex-row flex-wrap gap-2">
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`review.preset.${name}`)}
            selected={name === view}
            onPress={() => onChange(name)}
          />
        ))}
      </View>
      {typeof view !== 'string' && <FilterBadges filter={view} />}
    </>
  );
}
