import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { useErrorWords } from '../../hooks/use-error-words';
import { failedWith } from '../../services/api/api-error';

export function LoadFailure({ error, retry }: { error: Error; retry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      scene={failedWith(error, 'no_link') ? 'offline' : 'error'}
      title={t('reportView.loadFailed')}
      message={useErrorWords().forError(error) ?? ''}
    >
      <Button label={t('common.tryAgain')} onPress={() => void retry()} />
    </EmptyState>
  );
}
