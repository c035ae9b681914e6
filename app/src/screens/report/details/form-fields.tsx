import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/card';
import { FieldError } from '../../../components/field';
import { Heading } from '../../../components/text';
import { useDraft } from '../../../features/draft/use-draft';
import { PhotoStrip } from '../../../features/photos/photo-strip';
import { PositionField } from '../../../features/position/position-field';
import { useErrorWords } from '../../../hooks/use-error-words';
import type { FormScroll } from '../../../hooks/use-form-scroll';
import type { FormProblems } from '../../../models/form/to-submission';
import { getPlaceQuestion } from '../../../models/position/questions';
import { GearChoice, GroupChoice, SettingChoice } from '../situation-choices';
import { ActivityChoice } from './activity-choice';
import { CountField } from './count-field';
import { SpeciesField } from './species-field';
import { StatusField } from './status-field';
import { TimeField } from './time-field';
import { NameField, NotesField, PhoneField } from './typed-fields';

type FieldName = keyof FormProblems;

const CHOICES: FieldName[] = ['group', 'setting', 'activity'];

export function FormFields({
  problems,
  anchor,
  onShowPin,
}: {
  problems: FormProblems;
  anchor: FormScroll['anchor'];
  onShowPin: () => void;
}) {
  const { t } = useTranslation();
  const { forProblem } = useErrorWords();
  const { form, updateForm } = useDraft();
  const pinError =
    problems.pin === 'required'
      ? getPlaceQuestion(form) && t('details.answerFirst')
      : forProblem(problems.pin);

  function field(name: FieldName, Control: ComponentType<{ error?: string }>) {
    const isUnchosen = problems[name] && CHOICES.includes(name);
    return (
      <View {...anchor(name)}>
        <Control error={isUnchosen ? t('details.chooseOne') : forProblem(problems[name])} />
      </View>
    );
  }

  return (
    <>
      <StatusField />
      <Card className="gap-4">
        <View {...anchor('photos')}>
          <PhotoStrip problem={problems.photos} />
        </View>
        {field('group', GroupChoice)}
        <GearChoice />
        {field('speciesId', SpeciesField)}
        {field('count', CountField)}
      </Card>
      <Card className="gap-4">
        {field('setting', SettingChoice)}
        {field('activity', ActivityChoice)}
        {field('observedAt', TimeField)}
      </Card>
      <View className="gap-1.5" {...anchor('pin')}>
        {pinError && <FieldError message={pinError} />}
        <PositionField form={form} updateForm={updateForm} onPinPlaced={onShowPin} />
      </View>
      <Card>{field('notes', NotesField)}</Card>
      <Card>
        <Heading>{t('details.contact.title')}</Heading>
        {field('contactName', NameField)}
        {field('contactPhone', PhoneField)}
      </Card>
    </>
  );
}
