import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { useHotline } from '../../features/hotline/use-hotline';

/** Shown when the database won't open or a screen throws. It needs no engine, and still gives the hotline. */
export function FailureScreen({ retry }: { retry: () => void }) {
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
  return (
    <ScrollView className="bg-page" contentContainerClassName="grow justify-center px-4 py-12">
      <EmptyState
        scene="error"
        title={t('shell.failedTitle')}
        message={t('shell.failedMessage', { phone })}
      >
        <Button label={t('common.tryAgain')} onPress={retry} />
      </EmptyState>
    </ScrollView>
  );
}
