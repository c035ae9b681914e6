import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useReadiness, type ReadyStep } from './use-readiness';

const ICONS = { location: 'locate', camera: 'camera', account: 'log-in' } as const;

function StepNotice({ step, onStart }: { step: ReadyStep; onStart: () => void }) {
  const { t } = useTranslation();
  const { name, isDone, problem } = step;
  const title = t(`ready.${name}.title`);
  if (isDone) return <Notice tone="success" title={title} message={t('ready.done')} />;

  const firstAction = name === 'account' ? t('ready.signIn') : t('ready.next');
  return (
    <Notice
      tone={problem ? 'warning' : 'info'}
      icon={ICONS[name]}
      title={title}
      message={problem ? t(`ready.problem.${problem}`) : t(`ready.${name}.why`)}
    >
      <Button
        variant="secondary"
        label={problem ? t('common.openSettings') : firstAction}
        onPress={onStart}
      />
    </Notice>
  );
}

export function ReadySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { steps, requestPermissions } = useReadiness();

  // App Review guideline 5.1.1(iv): an explanation must not be closable before the system's prompt.
  const requestOnOpen = useEffectEvent(() => void requestPermissions());
  useEffect(() => requestOnOpen(), []);

  function startStep({ name, start }: ReadyStep) {
    // A sheet would cover the sign-in screen.
    if (name === 'account') onClose();
    start();
  }

  return (
    <Sheet title={t('ready.title')} onClose={onClose}>
      <Text>{t('ready.intro')}</Text>
      {steps.map((step) => (
        <StepNotice key={step.name} step={step} onStart={() => startStep(step)} />
      ))}
    </Sheet>
  );
}
