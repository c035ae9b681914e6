import { useTranslation } from 'react-i18next';
import { useErrorWords } from '../hooks/use-error-words';
import { Button } from './button';
import { Notice } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  message: string;
  /** Stands out above `message`. */
  warning?: string;
  confirmLabel: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  warning,
  confirmLabel,
  destructive,
  busy,
  error,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const footer = (
    <>
      {error !== undefined && <Notice tone="danger" message={error} />}
      <Button
        label={confirmLabel}
        variant={destructive ? 'alarm' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {warning !== undefined && <Notice tone="warning" message={warning} />}
      <Text>{message}</Text>
    </Sheet>
  );
}

interface DiscardProps extends Pick<Props, 'title' | 'message' | 'onConfirm' | 'onClose'> {
  /** Why the last attempt to discard failed. */
  error: unknown;
}

/** Asks before something that exists only on this phone is erased. */
export function DiscardSheet({ error, ...sheet }: DiscardProps) {
  const { t } = useTranslation();
  const { forError } = useErrorWords();
  return (
    <ConfirmSheet
      destructive
      confirmLabel={t('draft.discard')}
      error={forError(error)}
      {...sheet}
    />
  );
}
