import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { chooseContact } from '@tidecall/core/content/choose-contact';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';

/** Shown when the database won't open or a screen throws. It needs nothing stored, and still gives the hotline. */
export function FailureScreen({ retry }: { retry: () => void }) {
  const { t } = useTranslation();
  useEffect(() => hideSplash(), []);
  const { phone } = chooseContact(BUNDLED_CONTENT.contacts, {
    region: null,
    status: 'injured',
  }).contact;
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
