import type { Profile } from '@tidecall/core/accounts/schemas';
import { formatPhone } from '@tidecall/core/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { Icon, type IconName } from '../../components/icon';
import { Heading, Text } from '../../components/text';
import { EditDetails } from './edit-details';

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} colour="muted" size={20} />
      <Text className="min-w-0 flex-1">{text}</Text>
    </View>
  );
}

export function IdentityCard({ user }: { user: Profile }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-accent-tint">
          <Icon name="person" size={28} />
        </View>
        <View className="flex-1 gap-1">
          <Heading>{user.displayName}</Heading>
          <Badge tone="info" label={t(`profile.roles.${user.role}`)} />
        </View>
      </View>
      <Detail icon="call-outline" text={formatPhone(user.phone)} />
      <Detail icon="mail-outline" text={user.email ?? t('profile.noEmail')} />
      <EditDetails key={user.id} user={user} />
    </Card>
  );
}
