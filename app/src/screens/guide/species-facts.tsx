import type { Species } from '@tidecall/core/content/schemas';
import { inLanguage } from '@tidecall/core/language';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Icon, type IconName } from '../../components/icon';
import { Text } from '../../components/text';
import { useLanguage } from '../../hooks/use-language';

function Fact({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="rounded-full bg-accent-tint p-2.5">
        <Icon name={icon} />
      </View>
      <View className="flex-1">
        <Text variant="small" colour="muted">
          {label}
        </Text>
        <Text variant="strong">{value}</Text>
      </View>
    </View>
  );
}

export function SpeciesFacts({ species }: { species: Species }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card>
      <Fact
        icon="resize"
        label={t(`species.length.${species.group}`)}
        value={t('species.metres', { min: species.lengthMinM, max: species.lengthMaxM })}
      />
      <Fact
        icon="earth"
        label={t('species.conservation')}
        value={t(`species.redList.${species.conservationStatus}`)}
      />
      {species.localNote && (
        <Fact
          icon="location"
          label={t('species.inHongKong')}
          value={inLanguage(species.localNote, language)}
        />
      )}
    </Card>
  );
}
