import type { StateChange } from '@tidecall/core/reports/answer-schemas';
import { MAX_NOTE_CHARACTERS } from '@tidecall/core/reports/limits';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { useTimeWords } from '../../features/report-view/use-time-words';
import { useErrorWords } from '../../hooks/use-error-words';
import { failedWith } from '../../services/api/api-error';
import { stepName } from './step-name';
import type { StateMoving } from './use-state-move';

function ConflictNotice({ change, move }: { change: StateChange; move: StateMoving }) {
  const { t } = useTranslation();
  const title = t('review.overtaken.by', {
    state: t(`reportView.state.${change.to}`),
    name: change.byName ?? t('review.overtaken.someone'),
    time: useTimeWords()(change.at),
  });
  return (
    <>
      <Notice icon="people" title={title} message={change.note ?? undefined} />
      {move.note.trim() !== '' && <Text>{t('review.overtaken.noteKept')}</Text>}
    </>
  );
}

/** Confirms a step, which can't be undone. If another reviewer takes it first, it says what they did. */
export function MoveSheet({ move }: { move: StateMoving }) {
  const { t } = useTranslation();
  const { forError, forProblem } = useErrorWords();
  const { step, rival, error } = move;
  if (!step) return null;
  // Both branches return a Sheet at the root, so its Modal stays mounted: iOS can't present one
  // Modal while another is being dismissed.
  if (rival) {
    const doneButton = <Button label={t('common.done')} onPress={move.close} />;
    return (
      <Sheet title={t('review.overtaken.title')} onClose={move.close} footer={doneButton}>
        <ConflictNotice change={rival} move={move} />
      </Sheet>
    );
  }

  const name = stepName(step);
  const noteProblem = failedWith(error, 'validation_failed') ? error.fields.note : undefined;
  const footer = (
    <Button
      label={t('review.confirm')}
      icon="checkmark"
      busy={move.isPending}
      onPress={move.send}
    />
  );
  return (
    <Sheet title={t(`review.move.${name}`)} onClose={move.close} footer={footer}>
      {error && !noteProblem && <Notice tone="danger" message={forError(error)} />}
      <Text>{t(`review.moveMeaning.${name}`)}</Text>
      <TextField
        multiline
        label={t('review.note')}
        hint={t('review.noteHint', { most: MAX_NOTE_CHARACTERS })}
        error={forProblem(noteProblem)}
        value={move.note}
        onChangeText={move.setNote}
      />
    </Sheet>
  );
}
