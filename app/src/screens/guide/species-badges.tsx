import type { Species } from '@tidecall/core/content/schemas';
import { inLanguage } from '@tidecall/core/language';
import { GROUP_NAMES } from '@tidecall/core/reports/status-names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/badge';
import { useLanguage } from '../../hooks/use-language';

export function SpeciesBadges({ species: { group, presence } }: { species: Species }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge label={inLanguage(GROUP_NAMES[group], language)} tone="info" />
      {presence && (
        <Badge
          label={t(`guide.presence.${presence}`)}
          tone={presence === 'resident' || presence === 'nesting' ? 'success' : 'neutral'}
        />
      )}
    </View>
  );
}
