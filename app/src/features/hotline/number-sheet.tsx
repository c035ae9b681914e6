import { formatPhone } from '@tidecall/core/phone';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';

/** For a device that can't dial. iOS reports a cancelled call the same way, so the words suit both. */
export function NumberSheet({ phone, onClose }: { phone: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [isCopied, setCopied] = useState(false);
  const copy = (
    <Button
      icon={isCopied ? 'checkmark' : 'copy'}
      label={t(isCopied ? 'hotline.copied' : 'hotline.copy')}
      onPress={() => void setStringAsync(phone).then(setCopied)}
    />
  );
  return (
    <Sheet title={t('hotline.notDialled')} onClose={onClose} footer={copy}>
      <Text>{t('hotline.dialByHand')}</Text>
      <Text selectable variant="display" className="text-center">
        {formatPhone(phone)}
      </Text>
    </Sheet>
  );
}
