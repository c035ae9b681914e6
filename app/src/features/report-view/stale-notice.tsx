import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { useErrorWords } from '../../hooks/use-error-words';

/** Says that what is showing could not be refreshed. It shows nothing without an error. */
export function StaleNotice({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const message = useErrorWords().forError(error);
  if (!message) return null;
  return (
    <Notice tone="warning" icon="cloud-offline" title={t('reportView.stale')} message={message} />
  );
}
