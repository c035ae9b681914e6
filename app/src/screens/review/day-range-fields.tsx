import { DAY_MS, hongKongClock } from '@tidecall/core/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/chip';
import { Field } from '../../components/field';
import type { DayRange } from '../../models/review/review-filter';
import { useDevice } from '../../providers/services';

const SPANS = [
  { name: 'today', dayCount: 1 },
  { name: 'week', dayCount: 7 },
  { name: 'month', dayCount: 30 },
] as const;

interface Props {
  value: DayRange | null;
  onChange: (days: DayRange | null) => void;
}

export function DayRangeFields({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { clock, DatePicker } = useDevice();
  const today = hongKongClock(clock.now()).date;
  const { from, to } = value ?? {};

  const renderPicker = (name: keyof DayRange, day: string, onPick: (day: string) => void) => (
    <View className="grow basis-[9rem]">
      <Field label={t(`review.filter.day.${name}`)}>
        <DatePicker
          label={t(`review.filter.day.${name}`)}
          value={day}
          maximum={today}
          onChange={onPick}
        />
      </Field>
    </View>
  );

  return (
    <>
      <Field label={t('reportView.seen')}>
        <View className="flex-row flex-wrap gap-2">
          {SPANS.map(({ name, dayCount }) => {
            const firstDay = hongKongClock(clock.now() - (dayCount - 1) * DAY_MS).date;
            const selected = from === firstDay && !to;
            return (
              <Chip
                key={name}
                role="checkbox"
                label={t(`review.filter.span.${name}`)}
                selected={selected}
                onPress={() => onChange(selected ? null : { from: firstDay })}
              />
            );
          })}
          <Chip
            role="checkbox"
            icon="calendar-outline"
            label={t('review.filter.span.custom')}
            selected={Boolean(to)}
            onPress={() => onChange(to ? null : { from: from ?? today, to: today })}
          />
        </View>
      </Field>
      {from && to && (
        // A day past the other end moves that end too, so the range is never reversed.
        <View className="flex-row flex-wrap gap-2">
          {renderPicker('from', from, (day) => onChange({ from: day, to: day > to ? day : to }))}
          {renderPicker('to', to, (day) => onChange({ from: day < from ? day : from, to: day }))}
        </View>
      )}
    </>
  );
}
