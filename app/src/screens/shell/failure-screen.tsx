import { formatPhone } from '@tidecall/core/phone';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { useHotline } from '../../features/hotline/use-hotline';
import { useDevice } from '../../providers/services';

interface Props {
  retry: () => void;
}

/** Shown when the database won't open or a screen throws. It needs no engine, and still gives the hotline. */
export function FailureMessage({ retry }: Props) {
  const { t } = useTranslation();
  const { dialer } = useDevice();
  const { contact, allDayContact } = useHotline({});
  const phone = allDayContact
    ? t('safety.eitherLine', {
        phone: formatPhone(contact.phone),
        hours: contact.hours,
        allDayPhone: formatPhone(allDayContact.phone),
      })
    : formatPhone(contact.phone);
  // If the call doesn't start, the message already shows the number to dial.
  const dialNumber = (number: string) => void dialer.dial(number).catch(() => undefined);

  return (
    <EmptyState
      scene="error"
      title={t('shell.failedTitle')}
      message={t('shell.failedMessage', { phone })}
    >
      <Button label={t('common.tryAgain')} onPress={retry} />
      <Button
        icon="call"
        variant="alarm"
        label={t('hotline.callNow')}
        onPress={() => dialNumber(contact.phone)}
      />
      {allDayContact && (
        <Button
          icon="call"
          variant="secondary"
          label={t('hotline.callAllDay', { phone: formatPhone(allDayContact.phone) })}
          onPress={() => dialNumber(allDayContact.phone)}
        />
      )}
    </EmptyState>
  );
}

/** The router's error boundary, which renders inside the providers. */
export function FailureScreen({ retry }: Props) {
  useEffect(() => hideSplash(), []);
  return (
    <ScrollView className="bg-page" contentContainerClassName="grow justify-center px-4 py-12">
      <FailureMessage retry={retry} />
    </ScrollView>
  );
}
