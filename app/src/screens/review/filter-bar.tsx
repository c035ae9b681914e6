import { inLanguage } from '@tidecall/core/language';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/badge';
import { Chip } from '../../components/chip';
import { useLanguage } from '../../hooks/use-language';
import { PRESETS, PRESET_NAMES, presetOf, type ReviewFilter } from './review-filter';

function FilterWords({ filter: { state, status, from, to } }: { filter: ReviewFilter }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const labels = [
    ...state.map((each) => t(`reportView.state.${each}`)),
    ...status.map((each) => inLanguage(STATUS_NAMES[each], language)),
    from && t('review.filter.since', { day: from }),
    to && t('review.filter.until', { day: to }),
  ];
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {labels.filter(Boolean).map((label) => (
        <Badge key={label} tone="info" icon="funnel" label={label} />
      ))}
    </View>
  );
}

interface Props {
  filter: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

/** The everyday filters as chips. Any other is spelt out beneath them. */
export function FilterBar({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const preset = presetOf(filter);
  return (
    <>
      <View role="radiogroup" aria-label={t('review.show')} className="flex-row flex-wrap gap-2">
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`review.preset.${name}`)}
            selected={name === preset}
            onPress={() => onChange(PRESETS[name])}
          />
        ))}
      </View>
      {!preset && <FilterWords filter={filter} />}
    </>
  );
}
