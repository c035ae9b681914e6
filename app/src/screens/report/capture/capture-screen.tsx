import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { goBack } from '../../../components/go-back';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { returnToDetails } from '../../../features/draft/open-report';
import { useDraft } from '../../../features/draft/use-draft';
import { PhotoRow } from '../../../features/photos/photo-row';
import { ArrivingTile } from '../../../features/photos/photo-tile';
import { useCameraAccess } from '../../../features/photos/use-camera-access';
import { usePhotoIntake } from '../../../features/photos/use-photo-intake';
import { usePicker } from '../../../features/photos/use-picker';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useAppActive } from '../../../hooks/use-app-active';
import { CameraOff, type OffReason } from './camera-off';
import { CaptureNotices } from './capture-notices';
import { LibraryBar } from './library-bar';
import { LiveView } from './live-view';
import { ShutterBar, type OnwardButton } from './shutter-bar';
import { useShutter } from './use-shutter';

export function CaptureScreen() {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams();
  const { form, updateForm } = useDraft();
  const { permission } = useCameraAccess();
  const shutter = useShutter();
  const [isCovered, setCovered] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const isFocused = useIsFocused();
  const isInFront = useAppActive() && isFocused && !isCovered;

  function whyOff(): OffReason | null {
    if (form.photos.length >= MAX_PHOTOS) return 'full';
    if (permission === 'unasked' || permission === 'denied') return permission;
    return shutter.hasFailed ? 'failed' : null;
  }
  const offReason = whyOff();
  const mayRun = isInFront && permission === 'granted' && !offReason;
  const intake = usePhotoIntake(form, updateForm, mayRun);
  const pick = usePicker(intake.addPicked);
  const total = MAX_PHOTOS - intake.room;

  // A photo still being saved must not miss a quick Submit, nor fail where nobody sees it.
  async function leave(go: () => void) {
    if (isLeaving) return;
    setLeaving(true);
    if (await intake.finish()) go();
    setLeaving(false);
  }

  const onward: OnwardButton = {
    label: total === 0 && !isIncident(form.status) ? t('capture.skip') : t('capture.continue'),
    variant: total > 0 ? 'primary' : 'secondary',
    busy: isLeaving,
    onPress: () =>
      void leave(from === 'details' ? returnToDetails : () => router.navigate('/report/details')),
  };
  const actions = {
    onward,
    canPick: intake.room > 0 && !shutter.isShooting && !isLeaving && !isCovered,
    onPick() {
      setCovered(true);
      void pick(intake.room).finally(() => setCovered(false));
    },
  };
  const footer = offReason ? (
    <LibraryBar {...actions} reason={offReason} />
  ) : (
    <ShutterBar
      {...actions}
      canShoot={shutter.canShoot && actions.canPick}
      onShoot={() => intake.addShot(shutter.shoot())}
    />
  );
  const photoCountLabel = t('capture.tally', { number: total, total: MAX_PHOTOS });
  useAnnouncement(total > 0 ? photoCountLabel : undefined);
  const tally = (
    <Text variant="label" colour="muted" className="pr-2">
      {photoCountLabel}
    </Text>
  );

  return (
    <Screen
      title={t('photos.title')}
      onBack={() => void leave(goBack)}
      action={tally}
      footer={footer}
    >
      <ScrollView tabIndex={0} contentContainerClassName="grow gap-2 px-4 pb-2.5">
        <CaptureNotices intake={intake} hasViewfinder={!offReason} />
        {offReason ? (
          <CameraOff reason={offReason} onRetry={shutter.retry} />
        ) : (
          <LiveView
            {...shutter.viewfinder}
            isOn={mayRun}
            isShooting={shutter.isShooting}
            advice={
              isIncident(form.status) ? t('capture.adviceIncident') : t('capture.adviceSighting')
            }
          />
        )}
        {total > 0 && (
          <PhotoRow form={form} updateForm={updateForm} onViewing={setCovered}>
            {Array.from({ length: total - form.photos.length }, (_, index) => (
              <ArrivingTile key={index} />
            ))}
          </PhotoRow>
        )}
      </ScrollView>
    </Screen>
  );
}
