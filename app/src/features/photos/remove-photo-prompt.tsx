import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';

interface Props {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Inline, not a sheet: iOS leaves the outer Modal on screen when nested Modals unmount together. */
export function RemovePhotoPrompt({ onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" message={t('photos.removeMessage')} />
      <Button variant="alarm" label={t('photos.removeConfirm')} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
