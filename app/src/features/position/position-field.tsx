import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { Heading } from '../../components/text';
import type { ReportForm, UpdateForm } from '../../models/form/report-form';
import type { Pin } from '../../models/position/pin';
import {
  candidatesOf,
  isSamePlace,
  proposalOf,
  type Proposal,
} from '../../models/position/pin-rules';
import { SeaMapPreview } from '../chart/sea-map-preview';
import { HereNowSheet } from './here-now-sheet';
import { PinPicker } from './pin-picker';
import { PinWarnings } from './pin-warnings';
import { PositionReadout } from './position-readout';
import { SearchNotice } from './search-notice';
import { TypedPositionSheet } from './typed-position-sheet';
import { useLocationAccess } from './use-location-access';
import { usePinEvents } from './use-pin-events';

/** The Details form's card for where the animal was. */
export function PositionField({ form, updateForm }: { form: ReportForm; updateForm: UpdateForm }) {
  const { t } = useTranslation();
  const send = usePinEvents(updateForm);
  const { isAllowed } = useLocationAccess();
  const [open, setOpen] = useState<'picker' | 'typing' | 'here'>();
  const [typed, setTyped] = useState('');
  const { pin } = form;
  const proposal = proposalOf(form);
  const shown = pin ?? proposal?.pin ?? null;
  const isSearching = !shown && !form.pinEvidence.fix;
  const close = () => setOpen(undefined);

  function place(chosen: Pin) {
    send({ kind: 'placed', pin: chosen });
    close();
  }

  function decline(declined: Proposal) {
    send({ kind: 'declined', proposal: declined });
    const hasOtherCandidate = candidatesOf(form).some(
      (candidate) => !isSamePlace(candidate.pin, declined.pin),
    );
    if (!pin && !hasOtherCandidate) setOpen('picker');
  }

  return (
    <Card>
      <Heading>{t('position.title')}</Heading>
      {isSearching && <SearchNotice otherwise={t('position.placeOrType')} />}
      {pin && <PositionReadout position={pin} estimated={pin.estimated} />}
      {proposal && (
        <Notice
          tone="warning"
          icon="help-circle"
          title={t('position.wasItHere')}
          message={t(`position.doubt.${proposal.doubt}`)}
        >
          <PositionReadout position={proposal.pin} />
          <View className="gap-2">
            <Button
              variant="secondary"
              icon="checkmark"
              label={t('position.yesHere')}
              onPress={() => place(proposal.pin)}
            />
            <Button
              variant="secondary"
              icon="close"
              label={t(pin ? 'position.keepPin' : 'position.elsewhere')}
              onPress={() => decline(proposal)}
            />
          </View>
        </Notice>
      )}
      {pin && !proposal && <PinWarnings pin={pin} />}
      <SeaMapPreview pin={shown} onPress={() => setOpen('picker')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="max-w-full grow px-2"
          variant={shown ? 'secondary' : 'primary'}
          label={t(shown ? 'position.move' : 'position.place')}
          onPress={() => setOpen('picker')}
        />
        <Button
          className="max-w-full grow px-2"
          variant="secondary"
          label={t('position.typed.title')}
          onPress={() => setOpen('typing')}
        />
        {isAllowed && !isSearching && !proposal && (
          <Button
            className="max-w-full grow"
            variant="quiet"
            icon="locate"
            label={t('position.hereNow')}
            onPress={() => setOpen('here')}
          />
        )}
      </View>
      {open === 'picker' && <PinPicker start={shown} onPlace={place} onClose={close} />}
      {open === 'typing' && (
        <TypedPositionSheet text={typed} onChangeText={setTyped} onPlace={place} onClose={close} />
      )}
      {open === 'here' && <HereNowSheet onPlace={place} onClose={close} />}
    </Card>
  );
}
