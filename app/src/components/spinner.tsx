import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../hooks/use-palette';
import { Text } from './text';

export function Spinner({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <View role="status" className="items-center gap-3 py-10">
      <ActivityIndicator aria-hidden size="large" color={usePalette().accent} />
      <Text variant="small" colour="muted">
        {label ?? t('common.loading')}
      </Text>
    </View>
  );
}
