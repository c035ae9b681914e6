import { PRIVACY_SECTIONS, type PrivacySection } from '@tidecall/core/legal/privacy-sections';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { goBack } from '../../components/go-back';
import { Icon, type IconName } from '../../components/icon';
import { Screen, ScreenScroll } from '../../components/screen';
import { Heading, Text } from '../../components/text';
import { OperatorCard } from '../../features/account/operator-card';

const ICONS: Record<PrivacySection, IconName> = {
  collected: 'document-text-outline',
  why: 'help-buoy-outline',
  seenBy: 'people-outline',
  deletingReport: 'trash-outline',
  deletingAccount: 'person-remove-outline',
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')} onBack={goBack}>
      <ScreenScroll>
        {PRIVACY_SECTIONS.map((section) => (
          <Card key={section} className="gap-2">
            <View className="flex-row items-center gap-2.5">
              <Icon name={ICONS[section]} />
              <Heading className="flex-1">{t(`privacy.${section}.title`)}</Heading>
            </View>
            <Text>{t(`privacy.${section}.text`)}</Text>
          </Card>
        ))}
        <OperatorCard />
      </ScreenScroll>
    </Screen>
  );
}
