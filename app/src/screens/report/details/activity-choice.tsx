import { ACTIVITIES, type Activity } from '@tidecall/core/reports/vocabulary';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../../components/choice-group';
import type { IconName } from '../../../components/icon';
import { rememberActivity } from '../../../features/draft/days-activity';
import { useDraft } from '../../../features/draft/use-draft';
import { useEngine } from '../../../providers/services';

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
  const engine = useEngine();
  const { form, stage, updateForm } = useDraft();

  useEffect(() => {
    if (stage !== 'draft' || !form.activity) return;
    // A storage failure also fails the draft's own write, which reports it.
    rememberActivity(engine, form.activity, form.observedAt).catch(() => undefined);
  }, [engine, stage, form.activity, form.observedAt]);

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
