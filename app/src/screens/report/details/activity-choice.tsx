import { ACTIVITIES, type Activity } from '@tidecall/core/reports/vocabulary';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../../components/choice-group';
import type { IconName } from '../../../components/icon';
import { useDraft } from '../../../features/draft/use-draft';

const ICONS: Record<Activity, IconName> = {
  fishing: 'fish',
  diving: 'glasses',
  sailing: 'boat',
  swimming: 'water',
  beach: 'umbrella',
  other: 'ellipsis-horizontal',
};

export function ActivityChoice({ error }: { error?: string }) {
  const { t } = useTranslation();
  const { form, updateForm } = useDraft();
  return (
    <ChoiceGroup
      tiles
      label={t('details.activity')}
      error={error}
      choices={ACTIVITIES.map((value) => ({
        value,
        label: t(`activity.${value}`),
        icon: ICONS[value],
      }))}
      value={form.activity}
      onChange={(activity) => updateForm((current) => ({ ...current, activity }))}
    />
  );
}
