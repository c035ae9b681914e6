import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { goBack } from '../../components/go-back';
import { Icon } from '../../components/icon';
import { Screen, ScreenScroll } from '../../components/screen';
import { Heading, Text } from '../../components/text';

const SECTIONS = [
  ['collected', 'document-text-outline'],
  ['why', 'help-buoy-outline'],
  ['seenBy', 'people-outline'],
  ['deleting', 'trash-outline'],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')} onBack={goBack}>
      <ScreenScroll>
        {SECTIONS.map(([section, icon]) => (
          <Card key={section} className="gap-2">
            <View className="flex-row items-center gap-2.5">
              <Icon name={icon} />
              <Heading className="flex-1">{t(`privacy.${section}.title`)}</Heading>
            </View>
            <Text>{t(`privacy.${section}.text`)}</Text>
          </Card>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
