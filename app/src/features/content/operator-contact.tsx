import { inLanguage } from '@tidecall/core/language';
import { formatPhone } from '@tidecall/core/phone';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/list-row';
import { Text } from '../../components/text';
import { useLanguage } from '../../hooks/use-language';
import { useDevice } from '../../providers/services';
import { useOperator } from '../../queries/content';
import { showToast } from '../../stores/toast';

/**
 * The operator's name, with buttons to write or call. Each copies its contact if no app opens.
 * Renders nothing while there is no operator.
 */
export function OperatorContact() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dialer } = useDevice();
  const operator = useOperator();
  if (!operator) return null;
  const { name, email, phone } = operator;

  async function copyContact(contact: string) {
    await setStringAsync(contact);
    showToast(t('operator.copied', { contact }));
  }

  return (
    <View>
      <Text variant="small" colour="muted">
        {t('privacy.operator')}
      </Text>
      <Text selectable variant="strong">
        {inLanguage(name, language)}
      </Text>
      {email && (
        <ListRow
          icon="mail"
          label={email}
          onPress={() => void openURL(`mailto:${email}`).catch(() => copyContact(email))}
        />
      )}
      {phone && (
        <ListRow
          icon="call"
          label={formatPhone(phone)}
          onPress={() => void dialer.dial(phone).catch(() => copyContact(phone))}
        />
      )}
    </View>
  );
}
