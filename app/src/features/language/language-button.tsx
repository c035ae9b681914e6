import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/icon-button';
import { Sheet } from '../../components/sheet';
import { LanguagePicker } from './language-picker';

export function LanguageButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton icon="language" label={t('language.change')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('language.change')} onClose={close}>
          <LanguagePicker onChosen={close} />
        </Sheet>
      )}
    </>
  );
}
