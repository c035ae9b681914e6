import { inLanguage } from '@tidecall/core/language';
import { STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { STATUSES, type Status } from '@tidecall/core/reports/vocabulary';
import { impactAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { StatusDrawing } from '../../art/status-drawing';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useLanguage } from '../../hooks/use-language';
import { StatusFill } from './status-fill';

interface Props {
  current?: Status;
  onChoose: (status: Status) => void;
}

/** The five statuses, sharing whatever height there is. */
export function StatusButtons({ current, onChoose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();

  function choose(status: Status) {
    void impactAsync();
    onChoose(status);
  }

  return (
    <View className="grow gap-2">
      {STATUSES.map((status) => (
        <Pressable
          key={status}
          role="button"
          onPress={() => choose(status)}
          className="min-h-15 grow flex-row items-center gap-3 overflow-hidden rounded-2xl py-1 pl-3 pr-2 active:opacity-70"
        >
          <StatusFill status={status} />
          <View>
            <StatusDrawing status={status} size={52} color="white" />
          </View>
          <View className="flex-1">
            <Text variant="heading" className="text-white">
              {inLanguage(STATUS_NAMES[status], language)}
            </Text>
            <Text variant="small" className="text-white">
              {t(`start.means.${status}`)}
            </Text>
          </View>
          {status === current && <Icon name="checkmark-circle" colour="on-alarm" />}
        </Pressable>
      ))}
    </View>
  );
}
