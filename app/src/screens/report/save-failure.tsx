import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { useDraft } from '../../features/draft/use-draft';

export function SaveFailure() {
  const { t } = useTranslation();
  const { saveFailure, save } = useDraft();
  if (!saveFailure) return null;
  return (
    <Notice tone="danger" title={t('draft.notSaved')} message={t(`draft.failure.${saveFailure}`)}>
      <Button variant="secondary" label={t('draft.saveAgain')} onPress={() => void save()} />
    </Notice>
  );
}
