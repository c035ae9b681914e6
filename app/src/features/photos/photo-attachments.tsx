import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreen } from '../../components/full-screen';
import type { DraftPhoto } from '../../models/form/report-form';
import type { PhotoEvent } from '../../models/position/evidence-events';
import { stampNewPhoto } from '../../models/position/photo-stamps';
import type { PhotoEvidence } from '../../models/position/pin-evidence';
import { useDevice } from '../../providers/services';
import { CaptureBody, CaptureFooter } from './capture/capture-view';
import { useCapture } from './capture/use-capture';
import { PhotoField } from './photo-field';
import type { PhotoList } from './photo-list';

interface Props {
  photos: DraftPhoto[];
  onChange: (change: (photos: DraftPhoto[]) => DraftPhoto[]) => void;
}

function applyPhotoEvent(photos: DraftPhoto[], event: PhotoEvent): DraftPhoto[] {
  switch (event.kind) {
    case 'photo_added':
      return [...photos, stampNewPhoto(event)];
    case 'photo_removed':
      return photos.filter(({ fileName }) => fileName !== event.fileName);
    case 'photo_located': {
      const { lat, lng } = event.gps;
      return photos.map((photo) =>
        photo.fileName === event.fileName ? { ...photo, lat, lng } : photo,
      );
    }
  }
}

function CaptureModal({ list, onClose }: { list: PhotoList; onClose: () => void }) {
  const { t } = useTranslation();
  const { photoLibrary } = useDevice();
  const capture = useCapture(list);
  const footer = (
    <CaptureFooter
      capture={capture}
      continueLabel={t('common.done')}
      onContinue={onClose}
      onPick={(limit) => capture.intake.addPicked(photoLibrary.pick(limit))}
    />
  );
  return (
    <FullScreen
      title={t('photos.title')}
      onClose={() => capture.leaveAfterSaves(onClose)}
      footer={footer}
    >
      <CaptureBody capture={capture} prompt={t('capture.prompt.change')} />
    </FullScreen>
  );
}

/** An optional photo field that needs no report form. A photo without GPS has no position. */
export function PhotoAttachments({ photos, onChange }: Props) {
  const { t } = useTranslation();
  const [isCapturing, setCapturing] = useState(false);
  const [evidence, setEvidence] = useState<PhotoEvidence[]>([]);
  const list: PhotoList = {
    photos,
    evidence: evidence.filter((each) => photos.some(({ fileName }) => fileName === each.fileName)),
    dispatch(event) {
      if (event.kind === 'photo_added')
        setEvidence((all) => [...all, { ...event.evidence, fileName: event.photo.fileName }]);
      onChange((current) => applyPhotoEvent(current, event));
    },
  };
  return (
    <>
      <PhotoField label={t('photos.optional')} list={list} onAdd={() => setCapturing(true)} />
      {isCapturing && <CaptureModal list={list} onClose={() => setCapturing(false)} />}
    </>
  );
}
