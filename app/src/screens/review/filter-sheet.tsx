import { inLanguage } from '@tidecall/core/language';
import { GROUP_NAMES, STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { ANIMAL_GROUPS, STATES, STATUSES } from '@tidecall/core/reports/vocabulary';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { useLanguage } from '../../hooks/use-language';
import {
  EMPTY_FILTER,
  type ReviewFilter,
  type ReviewView,
} from '../../models/review/review-filter';
import { ChipSet } from './chip-set';
import { DayRangeFields } from './day-range-fields';
import { SpeciesSelect } from './select-field';

const SERVER_STATES = STATES.filter((state) => state !== 'draft');

interface Props {
  view: ReviewView;
  onApply: (view: ReviewView) => void;
  onClose: () => void;
}

/** From a preset it opens with nothing ticked, so a tick always means "show these". */
export function FilterSheet({ view, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [filter, setFilter] = useState(typeof view === 'string' ? EMPTY_FILTER : view);

  const getValueProps = <Name extends keyof ReviewFilter>(name: Name) => ({
    value: filter[name],
    onChange: (value: ReviewFilter[Name]) => setFilter({ ...filter, [name]: value }),
  });

  function applyFilter() {
    onApply(isEqual(filter, EMPTY_FILTER) ? 'all' : filter);
    onClose();
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={t('common.clear')}
        className="grow"
        onPress={() => setFilter(EMPTY_FILTER)}
      />
      <Button label={t('review.filter.apply')} className="grow-[3]" onPress={applyFilter} />
    </View>
  );
  return (
    <Sheet title={t('review.filter.title')} onClose={onClose} footer={footer}>
      <DayRangeFields {...getValueProps('days')} />
      <ChipSet
        {...getValueProps('status')}
        label={t('review.filter.status')}
        options={STATUSES}
        getLabel={(status) => inLanguage(STATUS_NAMES[status], language)}
      />
      <ChipSet
        {...getValueProps('group')}
        label={t('reportView.animal')}
        options={ANIMAL_GROUPS}
        getLabel={(group) => inLanguage(GROUP_NAMES[group], language)}
      />
      <SpeciesSelect
        {...getValueProps('speciesId')}
        label={t('review.filter.species')}
        emptyLabel={t('review.filter.anySpecies')}
      />
      <ChipSet
        {...getValueProps('state')}
        label={t('review.filter.state')}
        options={SERVER_STATES}
        getLabel={(state) => t(`reportView.state.${state}`)}
      />
    </Sheet>
  );
}
