import { useState } from 'react';
import { Button } from '../../components/button';
import { useDevice } from '../../providers/services';
import { NumberSheet } from './number-sheet';

interface Props {
  phone: string;
  label: string;
  variant?: 'alarm' | 'primary' | 'secondary';
  className?: string;
  /** Runs as the dialer opens, and never holds it up. */
  onCall?: () => void;
}

export function CallButton({ phone, variant = 'alarm', onCall, ...button }: Props) {
  const { dialer } = useDevice();
  const [hasFailed, setFailed] = useState(false);

  function call() {
    onCall?.();
    dialer.dial(phone).catch(() => setFailed(true));
  }

  return (
    <>
      <Button icon="call" variant={variant} onPress={call} {...button} />
      {hasFailed && <NumberSheet phone={phone} onClose={() => setFailed(false)} />}
    </>
  );
}
