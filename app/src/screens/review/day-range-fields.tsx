import { DAY_MS, hongKongClock } from '@tidecall/core/time';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/chip';
import { Field, FieldError } from '../../components/field';
import { TextBox } from '../../components/text-field';
import { useDevice } from '../../providers/services';
import type { DayProblem, ReviewFilter } from './review-filter';

const SPANS = [
  { name: 'today', days: 1 },
  { name: 'week', days: 7 },
  { name: 'month', days: 30 },
] as const;

export function DayRangeFields({ control }: { control: Control<ReviewFilter> }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const from = useController({ control, name: 'from' });
  const to = useController({ control, name: 'to' });
  const problem = (from.fieldState.error ?? to.fieldState.error)?.message;

  function startAt(day: string) {
    from.field.onChange(day);
    to.field.onChange('');
  }

  return (
    <>
      <Field label={t('reportView.seen')}>
        <View className="flex-row flex-wrap gap-2">
          {SPANS.map(({ name, days }) => {
            const firstDay = hongKongClock(clock.now() - (days - 1) * DAY_MS).date;
            const selected = from.field.value === firstDay && to.field.value === '';
            return (
              <Chip
                key={name}
                role="checkbox"
                label={t(`review.filter.span.${name}`)}
                selected={selected}
                onPress={() => startAt(selected ? '' : firstDay)}
              />
            );
          })}
        </View>
      </Field>
      <View className="flex-row flex-wrap gap-2">
        {[from, to].map(({ field: { name, ref, value, onChange }, fieldState: { invalid } }) => (
          <View key={name} className="grow basis-[9rem]">
            <Field label={t(`review.filter.day.${name}`)}>
              <TextBox
                ref={ref}
                label={t(`review.filter.day.${name}`)}
                placeholder={t('review.filter.dayPattern')}
                autoCorrect={false}
                maxLength={40}
                invalid={invalid}
                value={value}
                onChangeText={onChange}
              />
            </Field>
          </View>
        ))}
      </View>
      {problem && <FieldError message={t(`review.filter.problem.${problem as DayProblem}`)} />}
    </>
  );
}
