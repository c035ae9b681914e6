import { ALL_DAY } from '@tidecall/core/content/vocabulary';
import { inLanguage } from '@tidecall/core/language';
import { formatPhone } from '@tidecall/core/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { Notice } from '../../components/notice';
import { Text } from '../../components/text';
import { useLanguage } from '../../hooks/use-language';
import { CallButton } from './call-button';
import { useHotline, type HotlineNeed } from './use-hotline';

interface CallProps extends HotlineNeed {
  onCall?: () => void;
}

/** Renders nothing unless the line that "Call now" dials has closing hours. */
export function AllDayCallButton({ onCall, ...need }: CallProps) {
  const { t } = useTranslation();
  const phone = useHotline(need).allDayContact?.phone;
  if (!phone) return null;
  const label = t('hotline.callAllDay', { phone: formatPhone(phone) });
  return <CallButton variant="secondary" phone={phone} label={label} onCall={onCall} />;
}

/** The line's number, hours and name, and a button for the 24-hour line if this one closes. */
export function HotlineDetails({ onCall, ...need }: CallProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { contact, isFallback } = useHotline(need);
  const hours = contact.hours === ALL_DAY ? t('hotline.allDay') : contact.hours;
  return (
    <>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text selectable variant="display" className="shrink">
            {formatPhone(contact.phone)}
          </Text>
          <View className="shrink">
            <Badge icon="time" label={hours} />
          </View>
        </View>
        <Text variant="small" colour="muted">
          {inLanguage(contact.name, language)}
        </Text>
      </View>
      <AllDayCallButton {...need} onCall={onCall} />
      {isFallback && <Notice tone="warning" message={t('hotline.fallback')} />}
    </>
  );
}

export function CallNowButton({ onCall, ...need }: CallProps) {
  const { t } = useTranslation();
  const { phone } = useHotline(need).contact;
  return <CallButton phone={phone} label={t('hotline.callNow')} onCall={onCall} />;
}

export function HotlineCard(need: HotlineNeed) {
  return (
    <Card>
      <HotlineDetails {...need} />
      <CallNowButton {...need} />
    </Card>
  );
}
