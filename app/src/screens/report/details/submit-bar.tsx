import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../../components/button';
import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';

interface Props {
  hasPin: boolean;
  onShowPin: () => void;
  onSubmit: () => void;
}

/** Only a missing pin disables Submit, and the reason stands beside it. */
export function SubmitBar({ hasPin, onShowPin, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {!hasPin && (
        <Pressable
          role="button"
          onPress={onShowPin}
          className="min-h-14 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-2xl bg-warning-tint px-3 py-1 active:opacity-70"
        >
          <Icon name="location" colour="warning" />
          <Text variant="label" colour="warning" className="shrink">
            {t('details.needsPin')}
          </Text>
        </Pressable>
      )}
      <Button
        className="grow"
        icon={hasPin ? 'paper-plane' : undefined}
        label={t('details.submit')}
        disabled={!hasPin}
        onPress={onSubmit}
      />
    </View>
  );
}
