import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { showToast } from '../../stores/toast';

/** The operator grants the reviewer's role by this id, since anyone could register an address. */
export function AccountId({ id }: { id: string }) {
  const { t } = useTranslation();
  async function copy() {
    if (await setStringAsync(id)) showToast(t('profile.idCopied'));
  }
  return (
    <View className="flex-row items-center">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{t('profile.accountId')}</Text>
        <Text selectable variant="caption" colour="muted">
          {id}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        label={t('profile.copyId')}
        className="-mr-3"
        onPress={() => void copy()}
      />
    </View>
  );
}
