import { inLanguage } from '@tidecall/core/language';
import { formatPhone } from '@tidecall/core/phone';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { useLanguage } from '../../hooks/use-language';
import { useOperator } from '../../queries/content';
import { showToast } from '../../stores/toast';
import { CallButton } from '../hotline/call-button';

/** The operator's name, with buttons to write or call. Renders nothing while there is none. */
export function OperatorContact() {
  const { t } = useTranslation();
  const language = useLanguage();
  const operator = useOperator();
  if (!operator) return null;
  const { name, email, phone } = operator;

  async function composeEmail(address: string) {
    try {
      await openURL(`mailto:${address}`);
    } catch {
      await setStringAsync(address);
      showToast(t('operator.emailCopied'));
    }
  }

  return (
    <View className="gap-2">
      <View>
        <Text variant="small" colour="muted">
          {t('operator.label')}
        </Text>
        <Text selectable variant="strong">
          {inLanguage(name, language)}
        </Text>
      </View>
      {email && (
        <Button
          variant="secondary"
          icon="mail"
          label={email}
          onPress={() => void composeEmail(email)}
        />
      )}
      {phone && <CallButton variant="secondary" phone={phone} label={formatPhone(phone)} />}
    </View>
  );
}
