import type { Species } from '@tidecall/core/content/schemas';
import { inLanguage } from '@tidecall/core/language';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Heading, Text } from '../../components/text';
import { useLanguage } from '../../hooks/use-language';

export function FieldMarks({ species }: { species: Species }) {
  const { t } = useTranslation();
  const marks = inLanguage(species.idFeatures, useLanguage()).split(/\s*\n\s*/);
  return (
    <Card>
      <Heading>{t('species.features')}</Heading>
      <View role="list" className="gap-2.5">
        {marks.map((mark, line) => (
          <View key={line} role="listitem" className="flex-row gap-2.5">
            <Icon name="eye-outline" size={24} />
            <Text className="flex-1">{mark}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
