import { MAX_PHOTOS } from '@tidecall/core/reports/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { PhotoRow } from '../photo-row';
import { SavingTile } from '../photo-tile';
import { WithheldGpsNotice } from '../withheld-gps-notice';
import { CameraOff } from './camera-off';
import { LibraryBar } from './library-bar';
import { LiveView } from './live-view';
import { ShutterBar, type OnwardButton } from './shutter-bar';
import type { Capture } from './use-capture';

interface BodyProps {
  capture: Capture;
  /** What the next shot should show. */
  prompt: string;
  /** More notices. */
  children?: ReactNode;
}

interface FooterProps {
  capture: Capture;
  continueLabel: string;
  onContinue: () => void;
  /** Opens the library, and resolves when it has closed. */
  onPick: (limit: number) => Promise<void>;
}

function IntakeProblemNotice({ intake }: Pick<Capture, 'intake'>) {
  const { t } = useTranslation();
  const { problem, canRetry, retrySaves } = intake;
  if (!problem) return null;
  return (
    <Notice
      tone={problem === 'duplicate' ? 'warning' : 'danger'}
      title={t(`capture.problem.${problem}.title`, { number: MAX_PHOTOS })}
      message={t(`capture.problem.${problem}.message`)}
    >
      {problem === 'storage_full' && canRetry && (
        <Button variant="secondary" label={t('common.tryAgain')} onPress={retrySaves} />
      )}
    </Notice>
  );
}

/** The notices, the viewfinder and the photos so far. */
export function CaptureBody({ capture, prompt, children }: BodyProps) {
  const { t } = useTranslation();
  const { list, intake, shutter, offReason, photoCount } = capture;
  const photoCountLabel = t('capture.tally', { number: photoCount, total: MAX_PHOTOS });
  useAnnouncement(photoCount > 0 ? photoCountLabel : undefined);
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow gap-2 px-4 pb-2.5">
      <IntakeProblemNotice intake={intake} />
      {children}
      <WithheldGpsNotice withheld={intake.withheld} list={list} />
      {offReason ? (
        <CameraOff reason={offReason} onRetry={shutter.retry} />
      ) : (
        <LiveView
          {...shutter.viewfinder}
          isOn={capture.isCameraOn}
          isShooting={shutter.isShooting}
          prompt={prompt}
        />
      )}
      {photoCount > 0 && (
        <PhotoRow list={list} onViewing={capture.setCovered}>
          {Array.from({ length: photoCount - list.photos.length }, (_, index) => (
            <SavingTile key={index} />
          ))}
        </PhotoRow>
      )}
    </ScrollView>
  );
}

export function CaptureFooter({ capture, continueLabel, onContinue, onPick }: FooterProps) {
  const { intake, shutter, offReason, isLeaving, isCovered, setCovered } = capture;
  const onward: OnwardButton = {
    label: continueLabel,
    variant: capture.photoCount > 0 ? 'primary' : 'secondary',
    busy: isLeaving,
    onPress: () => capture.leaveAfterSaves(onContinue),
  };
  const actions = {
    onward,
    canPick: intake.freeSlotCount > 0 && !shutter.isShooting && !isLeaving && !isCovered,
    onPick() {
      setCovered(true);
      void onPick(intake.freeSlotCount).finally(() => setCovered(false));
    },
  };
  if (offReason) return <LibraryBar {...actions} reason={offReason} />;
  return (
    <ShutterBar
      {...actions}
      canShoot={shutter.canShoot && actions.canPick}
      onShoot={() => intake.addShot(shutter.shoot())}
    />
  );
}
