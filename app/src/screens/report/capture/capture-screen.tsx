import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import { isIncident, type Status } from '@tidecall/core/reports/vocabulary';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../../components/go-back';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { Text } from '../../../components/text';
import { returnToDetails } from '../../../features/draft/open-report';
import { useDraft } from '../../../features/draft/use-draft';
import { CaptureBody, CaptureFooter } from '../../../features/photos/capture/capture-view';
import { useCapture } from '../../../features/photos/capture/use-capture';
import { useDraftPhotoList } from '../../../features/photos/photo-list';
import { usePicker } from '../../../features/photos/use-picker';
import { SearchNotice } from '../../../features/position/search-notice';
import { useLocationAccess } from '../../../features/position/use-location-access';
import { getTimeQuestion } from '../../../models/position/questions';
import { SaveFailure } from '../save-failure';

const INCIDENT_SHOTS = ['side', 'head', 'wounds', 'surroundings'] as const;
const SIGHTING_SHOTS = ['fin', 'side', 'group', 'surroundings'] as const;

function getShotSubject(status: Status, photoIndex: number) {
  return (isIncident(status) ? INCIDENT_SHOTS : SIGHTING_SHOTS)[photoIndex] ?? 'marks';
}

const openDetails = () => router.navigate('/report/details');

export function CaptureScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { from } = useLocalSearchParams();
  const { form } = useDraft();
  const location = useLocationAccess();
  const capture = useCapture(useDraftPhotoList());
  const { intake, photoCount, offReason, leaveAfterSaves } = capture;
  const pickPhotos = usePicker(intake.addPicked);
  const timeQuestion = getTimeQuestion(form);
  const canSkip = photoCount === 0 && !isIncident(form.status);

  // Covers the header's Back, Android's Back and the edge swipe.
  usePreventRemove(intake.pendingCount > 0, ({ data }) =>
    leaveAfterSaves(() => navigation.dispatch(data.action)),
  );

  return (
    <Screen
      title={t('photos.title')}
      onBack={goBack}
      action={
        <Text variant="label" colour="muted" className="pr-2">
          {t('capture.tally', { number: photoCount, total: MAX_PHOTOS })}
        </Text>
      }
      footer={
        <CaptureFooter
          capture={capture}
          continueLabel={canSkip ? t('capture.skip') : t('capture.continue')}
          onContinue={from === 'details' ? returnToDetails : openDetails}
          onPick={pickPhotos}
        />
      }
    >
      <CaptureBody
        capture={capture}
        prompt={t(`capture.prompt.${getShotSubject(form.status, photoCount)}`)}
      >
        <SaveFailure />
        {timeQuestion?.doubt === 'too_old' && (
          <Notice
            tone="warning"
            message={t('capture.oldPhoto', { number: timeQuestion.photoNumber })}
          />
        )}
        {!offReason && !form.pin && location.permission === 'unasked' && (
          <SearchNotice otherwise={t('position.placeOrType')} />
        )}
      </CaptureBody>
    </Screen>
  );
}
