import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/button';
import { Notice } from '../../../components/notice';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import type { ReadyStep } from './use-readiness';

const ICONS = { location: 'locate', camera: 'camera', account: 'log-in' } as const;

export function ReadySheet({ steps, onClose }: { steps: ReadyStep[]; onClose: () => void }) {
  const { t } = useTranslation();

  function begin({ name, take }: ReadyStep) {
    // A sheet would cover the sign-in screen.
    if (name === 'account') onClose();
    take();
  }

  return (
    <Sheet title={t('ready.title')} onClose={onClose}>
      <Text>{t('ready.intro')}</Text>
      {steps.map((step) =>
        step.state === 'open' ? (
          <View key={step.name} className="gap-1">
            <Button
              variant="secondary"
              icon={ICONS[step.name]}
              label={t(`ready.${step.name}.action`)}
              onPress={() => begin(step)}
            />
            <Text variant="small" colour="muted" className="text-center">
              {t(`ready.${step.name}.why`)}
            </Text>
          </View>
        ) : (
          <Notice
            key={step.name}
            tone={step.state === 'done' ? 'success' : 'neutral'}
            title={t(`ready.${step.name}.title`)}
            message={t(`ready.${step.state}`)}
          />
        ),
      )}
    </Sheet>
  );
}
