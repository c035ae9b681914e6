import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/button';
import { FieldError } from '../../../components/field';
import { Icon } from '../../../components/icon';
import { Notice } from '../../../components/notice';
import { PickerField } from '../../../components/picker-field';
import { useDraft } from '../../../features/draft/use-draft';
import { useTimeWords } from '../../../features/report-view/use-time-words';
import { applyEvidenceEvent } from '../../../models/position/evidence-events';
import { getTimeQuestion, type TimeQuestion } from '../../../models/position/questions';
import { useDevice } from '../../../providers/services';
import { TimeSheet } from './time-sheet';

interface QuestionProps {
  question: TimeQuestion;
  hasStoppedSubmit: boolean;
  onJustNow: () => void;
  onEarlier: () => void;
}

function TimeQuestionNotice({ question, hasStoppedSubmit, onJustNow, onEarlier }: QuestionProps) {
  const { t } = useTranslation();
  const time = useTimeWords('device')(question.takenAt);
  return (
    <View className="gap-1.5">
      {hasStoppedSubmit && <FieldError message={t('whenSeen.answerFirst')} />}
      <Notice
        tone="warning"
        icon="help-circle"
        title={t('whenSeen.question')}
        message={t(`whenSeen.doubt.${question.doubt}`, { number: question.photoNumber, time })}
      >
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            className="grow"
            label={t('details.when.now')}
            onPress={onJustNow}
          />
          <Button
            variant="secondary"
            className="grow"
            label={t('whenSeen.earlier')}
            onPress={onEarlier}
          />
        </View>
      </Notice>
    </View>
  );
}

/** "When seen", or the question that stands in for it while the time would be a guess. */
export function TimeField({ error }: { error?: string }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { form, updateForm } = useDraft();
  const formatTime = useTimeWords('device');
  const [isOpen, setOpen] = useState(false);
  const question = getTimeQuestion(form);

  function setTime(time: number, now: number) {
    updateForm((current) => applyEvidenceEvent(current, { kind: 'time_set', time, now }));
  }

  function getHint() {
    if (form.timeEstimated) return t('whenSeen.estimated');
    const photoIndex = form.photos.findIndex(({ takenAt }) => takenAt === form.observedAt);
    return photoIndex < 0 ? undefined : t('whenSeen.fromPhoto', { number: photoIndex + 1 });
  }

  return (
    <>
      {question ? (
        <TimeQuestionNotice
          question={question}
          hasStoppedSubmit={error !== undefined}
          onJustNow={() => setTime(clock.now(), clock.now())}
          onEarlier={() => setOpen(true)}
        />
      ) : (
        <PickerField
          label={t('details.when.label')}
          error={error}
          hint={getHint()}
          value={formatTime(form.observedAt)}
          picture={<Icon name="time-outline" />}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (
        <TimeSheet
          initialTime={Date.parse(form.observedAt)}
          needsAnswer={question !== null}
          onSetTime={setTime}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
