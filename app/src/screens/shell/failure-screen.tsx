import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { useHotline } from '../../features/hotline/use-hotline';
import { useDevice } from '../../providers/services';
import type { Dialer } from '../../services/dialer/dialer';

interface Props {
  dialer: Dialer;
  retry: () => void;
}

/** Shown when the database won't open or a screen throws. It needs no engine, and still gives the hotline. */
export function FailureScreen({ dialer, retry }: Props) {
  const { t } = useTranslation();
  useEffect(() => hideSplash(), []);
  const { contact, allDayContact } = useHotline({});
  const phone = allDayContact
    ? t('safety.eitherLine', {
        phone: contact.phone,
        hours: contact.hours,
        allDayPhone: allDayContact.phone,
      })
    : contact.phone;
  // If the call doesn't start, the message already shows the number to dial.
  const dialNumber = (number: string) => void dialer.dial(number).catch(() => undefined);

  return (
    <ScrollView className="bg-page" contentContainerClassName="grow justify-center px-4 py-12">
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
            label={t('hotline.callAllDay', { phone: allDayContact.phone })}
            onPress={() => dialNumber(allDayContact.phone)}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

/** The router's error boundary, which renders inside the providers. */
export function RouteFailureScreen({ retry }: Pick<Props, 'retry'>) {
  return <FailureScreen dialer={useDevice().dialer} retry={retry} />;
}
