import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';

const LINES = [
  { name: 'peopleInDanger', icon: 'help-buoy' },
  { name: 'roaming', icon: 'cellular' },
] as const;

export function QuietLines() {
  const { t } = useTranslation();
  return LINES.map(({ name, icon }) => (
    <View key={name} className="flex-row gap-2.5 px-1">
      <Icon name={icon} size={20} colour="muted" />
      <Text variant="small" colour="muted" className="flex-1">
        {t(`emergency.${name}`)}
      </Text>
    </View>
  ));
}
