import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { Heading } from '../../components/text';
import type { ReportForm, UpdateForm } from '../../models/form/report-form';
import { applyEvidenceEvent } from '../../models/position/evidence-events';
import type { Pin } from '../../models/position/pin';
import { getPlaceQuestion, type PlaceQuestion } from '../../models/position/questions';
import { SeaMapPreview } from '../chart/sea-map-preview';
import { HereNowSheet } from './here-now-sheet';
import { PinPicker } from './pin-picker';
import { PinWarnings } from './pin-warnings';
import { PositionReadout } from './position-readout';
import { SearchNotice } from './search-notice';
import { TypedPositionSheet } from './typed-position-sheet';
import { useLocationAccess } from './use-location-access';

interface FieldProps {
  form: ReportForm;
  updateForm: UpdateForm;
  /** The form should then scroll to the top of the card, which gives the pin's accuracy. */
  onPinPlaced: () => void;
}

interface QuestionProps {
  question: PlaceQuestion;
  hasPin: boolean;
  onAgree: (pin: Pin) => void;
  onDecline: (pin: Pin) => void;
}

function PlaceQuestionNotice({ question, hasPin, onAgree, onDecline }: QuestionProps) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="help-circle"
      title={t('position.wasItHere')}
      message={t(`position.doubt.${question.doubt}`)}
    >
      <PositionReadout position={question.pin} />
      <View className="gap-2">
        <Button
          variant="secondary"
          icon="checkmark"
          label={t('position.yesHere')}
          onPress={() => onAgree(question.pin)}
        />
        <Button
          variant="secondary"
          icon="close"
          label={t(hasPin ? 'position.keepPin' : 'position.elsewhere')}
          onPress={() => onDecline(question.pin)}
        />
      </View>
    </Notice>
  );
}

/** The Details form's card for where the animal was. */
export function PositionField({ form, updateForm, onPinPlaced }: FieldProps) {
  const { t } = useTranslation();
  const { isAllowed } = useLocationAccess();
  const [openDialog, setOpenDialog] = useState<'picker' | 'typing' | 'here'>();
  const [typedText, setTypedText] = useState('');
  const { pin } = form;
  const question = getPlaceQuestion(form);
  const shownPin = pin ?? question?.pin ?? null;
  const isSearching = !shownPin && !form.pinEvidence.fix;
  const openPicker = () => setOpenDialog('picker');
  const closeDialog = () => setOpenDialog(undefined);

  function placePin(chosen: Pin) {
    updateForm((current) => applyEvidenceEvent(current, { kind: 'pin_placed', pin: chosen }));
    closeDialog();
    // The card changes height, so its layout must come first.
    requestAnimationFrame(onPinPlaced);
  }

  function declinePlace(position: Pin) {
    const event = { kind: 'place_declined', position } as const;
    updateForm((current) => applyEvidenceEvent(current, event));
    const declined = applyEvidenceEvent(form, event);
    if (!declined.pin && !getPlaceQuestion(declined)) openPicker();
  }

  const typeButton = (
    <Button
      className="max-w-full grow px-2"
      variant={shownPin ? 'secondary' : 'primary'}
      icon={shownPin ? undefined : 'search'}
      label={t('position.type')}
      onPress={() => setOpenDialog('typing')}
    />
  );

  return (
    <Card>
      <Heading>{t('position.title')}</Heading>
      {isSearching && <SearchNotice otherwise={t('position.placeOrType')} />}
      {pin && !question && <PinWarnings pin={pin} onOpenPicker={openPicker} />}
      {pin && <PositionReadout position={pin} estimated={pin.estimated} />}
      {question && (
        <PlaceQuestionNotice
          question={question}
          hasPin={pin !== null}
          onAgree={placePin}
          onDecline={declinePlace}
        />
      )}
      {!shownPin && typeButton}
      <SeaMapPreview pin={shownPin} onPress={openPicker} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="max-w-full grow px-2"
          variant="secondary"
          label={t(shownPin ? 'position.move' : 'position.place')}
          onPress={openPicker}
        />
        {shownPin && typeButton}
        {isAllowed && !isSearching && !question && (
          <Button
            className="max-w-full grow"
            variant="quiet"
            icon="locate"
            label={t('position.hereNow')}
            onPress={() => setOpenDialog('here')}
          />
        )}
      </View>
      {openDialog === 'picker' && (
        <PinPicker start={shownPin} onPlace={placePin} onClose={closeDialog} />
      )}
      {openDialog === 'typing' && (
        <TypedPositionSheet
          text={typedText}
          onChangeText={setTypedText}
          onPlace={placePin}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'here' && <HereNowSheet onPlace={placePin} onClose={closeDialog} />}
    </Card>
  );
}
