import { MAX_REPORT_AGE_MS } from '@tidecall/core/reports/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tidecall/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/button';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { useDraft } from '../../../features/draft/use-draft';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { withTimeSeen } from '../../../models/form/form-changes';
import { useDevice } from '../../../providers/services';
import { Stepper } from './stepper';

const STEPS = [
  { unit: 'day', ms: DAY_MS },
  { unit: 'hour', ms: HOUR_MS },
  { unit: 'minutes', ms: 5 * MINUTE_MS },
] as const;

export function TimeSheet({ seen, onClose }: { seen: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { form, updateForm } = useDraft();
  const [now] = useState(() => clock.now());
  useAnnouncement(seen);
  const time = Date.parse(form.observedAt);
  const setTo = (next: number) => () => updateForm((held) => withTimeSeen(held, next, now));
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        className="grow"
        label={t('details.when.now')}
        onPress={setTo(now)}
      />
      <Button className="grow" label={t('common.done')} onPress={onClose} />
    </View>
  );

  return (
    <Sheet title={t('details.when.label')} onClose={onClose} footer={footer}>
      <View role="status" className="rounded-2xl bg-sunken p-3">
        <Text variant="title" className="text-center">
          {seen}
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
                disabled: time - ms <= now - MAX_REPORT_AGE_MS,
                onPress: setTo(time - ms),
              }}
              up={{
                label: t('details.when.later', { step }),
                disabled: time >= now,
                onPress: setTo(time + ms),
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
