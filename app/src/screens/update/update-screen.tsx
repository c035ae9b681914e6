import type { FieldProblems } from '@tidecall/core/errors';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { DiscardSheet } from '../../components/confirm-sheet';
import { goBack } from '../../components/go-back';
import { IconButton } from '../../components/icon-button';
import { NoteField } from '../../components/note-field';
import { Notice } from '../../components/notice';
import { Screen, ScreenScroll } from '../../components/screen';
import { PhotoAttachments } from '../../features/photos/photo-attachments';
import { getLocalFacts } from '../../features/report-view/report-facts';
import { useErrorWords } from '../../hooks/use-error-words';
import { useFormScroll } from '../../hooks/use-form-scroll';
import {
  createUpdateDraft,
  hasUpdateContent,
  type UpdateDraft,
} from '../../models/form/update-form';
import type { LocalReport } from '../../models/report/stored-report';
import { useDevice } from '../../providers/services';
import { useLocalReport, useSaveUpdateDraft, useSendUpdate } from '../../queries/own-reports';
import { isStorageFull } from '../../services/files/storage-full';
import { ChangeChoice } from './change-choice';
import { UpdatePosition } from './update-position';

function UpdateEditor({ report }: { report: LocalReport }) {
  const { t } = useTranslation();
  const { random } = useDevice();
  const { forProblem } = useErrorWords();
  const { scrollRef, contentRef, anchor, showFirstOf, showTop } = useFormScroll();
  const saveDraft = useSaveUpdateDraft(report.id);
  const sendUpdate = useSendUpdate(report.id);
  const [draft, setDraft] = useState(() => report.updateDraft ?? createUpdateDraft(random.uuid()));
  const [problems, setProblems] = useState<FieldProblems>({});
  const [isDiscarding, setDiscarding] = useState(false);
  const hasLeft = useRef(false);

  const storeDraft = () => saveDraft.mutate(hasUpdateContent(draft) ? draft : null);
  const onDraftChange = useEffectEvent(storeDraft);
  useEffect(() => onDraftChange(), [draft]);

  function setFields(fields: Partial<UpdateDraft>) {
    setDraft((current) => ({ ...current, ...fields }));
    setProblems({});
  }

  // Sending is idempotent on the draft's id, so only the navigation needs a guard.
  function leave() {
    if (!hasLeft.current) goBack();
    hasLeft.current = true;
  }

  function send() {
    Keyboard.dismiss();
    sendUpdate.mutate(draft, {
      onError: showTop,
      onSuccess(result) {
        void notificationAsync(NotificationFeedbackType[result.ok ? 'Success' : 'Error']);
        if (result.ok) return leave();
        // A failed send stores the draft even if it is empty.
        storeDraft();
        setProblems(result.problems);
        if (result.problems.text) showFirstOf(['text']);
        else showTop();
      },
    });
  }

  const storageError = sendUpdate.error ?? saveDraft.error;
  const { change: changeProblem, text: textProblem, ...otherProblems } = problems;
  const discardButton = hasUpdateContent(draft) && (
    <IconButton
      icon="trash-outline"
      colour="muted"
      label={t('unfinished.update.discard')}
      onPress={() => setDiscarding(true)}
    />
  );
  return (
    <Screen
      title={t('update.open')}
      onBack={goBack}
      action={discardButton}
      footer={<Button icon="paper-plane" label={t('update.send')} onPress={send} />}
    >
      <ScreenScroll ref={scrollRef}>
        <View ref={contentRef} collapsable={false} className="gap-4">
          {storageError && (
            <Notice
              tone="danger"
              title={t('update.notSaved')}
              message={t(
                `draft.failure.${isStorageFull(storageError) ? 'storageFull' : 'unknown'}`,
              )}
            />
          )}
          {Object.entries(otherProblems).map(([field, problem]) => (
            <Notice key={field} tone="danger" message={forProblem(problem)} />
          ))}
          <ChangeChoice
            report={report}
            value={draft.change}
            error={changeProblem && t('details.chooseOne')}
            onChange={(change) => setFields({ change })}
          />
          <Card className="gap-4">
            <PhotoAttachments
              photos={draft.photos}
              onChange={(change) =>
                setDraft((current) => ({ ...current, photos: change(current.photos) }))
              }
            />
            <View {...anchor('text')}>
              <NoteField
                label={t('details.notes.label')}
                placeholder={t('update.textPlaceholder')}
                error={forProblem(textProblem)}
                value={draft.text}
                onChangeText={(text) => setFields({ text })}
              />
            </View>
            <UpdatePosition
              position={draft.position}
              reportPosition={getLocalFacts(report).spot}
              onChange={(position) => setFields({ position })}
            />
          </Card>
        </View>
      </ScreenScroll>
      {isDiscarding && (
        <DiscardSheet
          title={t('unfinished.update.discardTitle')}
          message={t('unfinished.update.discardMessage')}
          error={saveDraft.error}
          onConfirm={() => saveDraft.mutate(null, { onSuccess: leave })}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}

export function UpdateScreen() {
  const report = useLocalReport(useLocalSearchParams<{ id: string }>().id);
  if (report === null) return <Redirect href="/my-reports" />;
  return report && <UpdateEditor key={report.id} report={report} />;
}
