import { MAX_REPORT_AGE_MS } from '@tidecall/core/reports/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tidecall/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/button';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { useTimeWords } from '../../../features/report-view/use-time-words';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useDevice } from '../../../providers/services';
import { Stepper } from './stepper';

const STEPS = [
  { unit: 'day', ms: DAY_MS },
  { unit: 'hour', ms: HOUR_MS },
  { unit: 'minutes', ms: 5 * MINUTE_MS },
] as const;

interface Props {
  initialTime: number;
  /** Whether Done sets the time even if it is unchanged. */
  needsAnswer: boolean;
  onSetTime: (time: number, now: number) => void;
  onClose: () => void;
}

/** The time is set once, on closing, so that the steps in between leave the pin alone. */
export function TimeSheet({ initialTime, needsAnswer, onSetTime, onClose }: Props) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [now] = useState(() => clock.now());
  const [chosenTime, setChosenTime] = useState<number>();
  const minTime = now - MAX_REPORT_AGE_MS;
  // A reset camera clock can be thousands of steps away.
  const time = chosenTime ?? (needsAnswer && initialTime < minTime ? now : initialTime);
  const timeLabel = useTimeWords('device')(new Date(time).toISOString());
  useAnnouncement(timeLabel);

  function closeSheet(isAnswered: boolean) {
    if (chosenTime !== undefined || isAnswered) onSetTime(time, now);
    onClose();
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        className="grow"
        label={t('details.when.now')}
        onPress={() => setChosenTime(now)}
      />
      <Button className="grow" label={t('common.done')} onPress={() => closeSheet(needsAnswer)} />
    </View>
  );

  return (
    <Sheet title={t('details.when.label')} onClose={() => closeSheet(false)} footer={footer}>
      <View role="status" className="rounded-2xl bg-sunken p-3">
        <Text variant="title" className="text-center">
          {timeLabel}
        </Text>
        <Text variant="small" colour="muted" className="text-center">
          {t('details.when.zone')}
        </Text>
      </View>
      <View className="gap-2">
        {STEPS.map(({ unit, ms }) => {
          const step = t(`details.when.steps.${unit}`);
          return (
            <Stepper
              key={unit}
              down={{
                label: t('details.when.earlier', { step }),
                disabled: time - ms <= minTime,
                onPress: () => setChosenTime(time - ms),
              }}
              up={{
                label: t('details.when.later', { step }),
                disabled: time >= now,
                onPress: () => setChosenTime(Math.min(time + ms, now)),
              }}
            >
              <Text variant="strong" className="text-center">
                {step}
              </Text>
            </Stepper>
          );
        })}
      </View>
    </Sheet>
  );
}
