import { inLanguage } from '@tidecall/core/language';
import { GROUP_NAMES } from '@tidecall/core/reports/status-names';
import {
  ANIMAL_GROUPS,
  GEARS,
  SETTINGS,
  type AnimalGroup,
} from '@tidecall/core/reports/vocabulary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupDrawing } from '../../art/group-drawing';
import { ChoiceGroup } from '../../components/choice-group';
import { Icon } from '../../components/icon';
import { useDraft } from '../../features/draft/use-draft';
import { useLanguage } from '../../hooks/use-language';
import { withGroup, withSetting } from '../../models/form/form-changes';
import { isGearAsked } from '../../models/form/report-form';

const SETTING_ICONS = { shore: 'footsteps', sea: 'water' } as const;

export function SettingChoice({ error }: { error?: string }) {
  const { t } = useTranslation();
  const { form, updateForm } = useDraft();
  return (
    <ChoiceGroup
      label={t('situation.setting')}
      error={error}
      choices={SETTINGS.map((value) => ({
        value,
        label: t(`setting.${value}`),
        icon: SETTING_ICONS[value],
      }))}
      value={form.setting}
      onChange={(setting) => updateForm((held) => withSetting(held, setting))}
    />
  );
}

export function GroupChoice({ error }: { error?: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form, updateForm } = useDraft();
  const picture = (group: AnimalGroup, colour: string) => (
    <View className="h-8 justify-center">
      {group === 'unknown' ? (
        <Icon name="help-circle" size={28} colour={form.group === group ? 'on-accent' : 'accent'} />
      ) : (
        <GroupDrawing group={group} size={36} color={colour} />
      )}
    </View>
  );
  return (
    <ChoiceGroup
      tiles
      label={t('situation.group')}
      error={error}
      choices={ANIMAL_GROUPS.map((value) => ({
        value,
        label: inLanguage(GROUP_NAMES[value], language),
        drawing: (colour) => picture(value, colour),
      }))}
      value={form.group}
      onChange={(group) => updateForm((held) => withGroup(held, group))}
    />
  );
}

export function GearChoice() {
  const { t } = useTranslation();
  const { form, updateForm } = useDraft();
  if (!isGearAsked(form)) return null;
  return (
    <ChoiceGroup
      label={t('situation.gear')}
      choices={GEARS.map((value) => ({ value, label: t(`situation.gears.${value}`) }))}
      value={form.gear}
      onChange={(gear) => updateForm((held) => ({ ...held, gear }))}
    />
  );
}
