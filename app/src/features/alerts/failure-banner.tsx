import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { create } from 'zustand';
import { IconButton } from '../../components/icon-button';
import { Notice } from '../../components/notice';
import { useErrorWords } from '../../hooks/use-error-words';

/** What a request was about, and the route on which it can be repeated. */
export interface RequestSubject {
  name: string;
  path: string;
}

const useFailure = create<{ failure: (RequestSubject & { error: unknown }) | null }>(() => ({
  failure: null,
}));
const clearFailure = () => useFailure.setState({ failure: null });

/**
 * Returns a function that observes a request. While the caller is mounted, it shows its own error
 * and `onSuccess` runs. After it unmounts, a failure goes to `FailureBanner`.
 */
export function useRequestObserver(subject: RequestSubject) {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return <Result,>(request: Promise<Result>, onSuccess: (result: Result) => void) => {
    if (useFailure.getState().failure?.path === subject.path) clearFailure();
    request.then(
      (result) => isMounted.current && onSuccess(result),
      (error: unknown) =>
        isMounted.current || useFailure.setState({ failure: { ...subject, error } }),
    );
  };
}

/** Stays until dismissed, since the reviewer may be on a call when the request times out. */
export function FailureBanner() {
  const { t } = useTranslation();
  const { failure } = useFailure();
  const { forError } = useErrorWords();
  useEffect(() => clearFailure, []);
  if (!failure) return null;
  return (
    <View className="mx-2 mt-1 flex-row items-center rounded-2xl bg-danger-tint">
      <Pressable
        role="button"
        className="flex-1 active:opacity-70"
        onPress={() => {
          clearFailure();
          router.navigate(failure.path);
        }}
      >
        <Notice
          tone="danger"
          title={t('alerts.failure', { name: failure.name })}
          message={forError(failure.error)}
        />
      </Pressable>
      <IconButton icon="close" colour="danger" label={t('common.close')} onPress={clearFailure} />
    </View>
  );
}
