import { zodResolver } from '@hookform/resolvers/zod';
import { inLanguage } from '@tidecall/core/language';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { STATES, STATUSES } from '@tidecall/core/reports/vocabulary';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { useLanguage } from '../../hooks/use-language';
import { ChipSet } from './chip-set';
import { DayRangeFields } from './day-range-fields';
import { PRESETS, reviewFilterSchema, type ReviewFilter } from './review-filter';

const SERVER_STATES = STATES.filter((state) => state !== 'draft');

interface Props {
  filter: ReviewFilter;
  onApply: (filter: ReviewFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: filter,
    resolver: zodResolver(reviewFilterSchema),
  });
  const apply = handleSubmit((chosen) => {
    onApply(chosen);
    onClose();
  });

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={t('common.clear')}
        className="grow"
        onPress={() => reset(PRESETS.all)}
      />
      <Button label={t('review.filter.apply')} className="grow-[3]" onPress={() => void apply()} />
    </View>
  );
  return (
    <Sheet title={t('review.filter.title')} onClose={onClose} footer={footer}>
      <DayRangeFields control={control} />
      <Controller
        control={control}
        name="state"
        render={({ field: { value, onChange } }) => (
          <ChipSet
            label={t('review.filter.state')}
            options={SERVER_STATES}
            labelOf={(state) => t(`reportView.state.${state}`)}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="status"
        render={({ field: { value, onChange } }) => (
          <ChipSet
            label={t('review.filter.status')}
            options={STATUSES}
            labelOf={(status) => inLanguage(STATUS_NAMES[status], language)}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </Sheet>
  );
}
