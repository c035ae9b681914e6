import { clsx } from 'clsx';
import { Text } from '../../components/text';

/** Spaced out for the eye, and spelled out for a screen reader. */
export function RefCode({ code, className }: { code: string; className?: string }) {
  return (
    <Text
      selectable
      variant="heading"
      aria-label={[...code].join(' ')}
      className={clsx('tracking-[2px]', className)}
    >
      {code}
    </Text>
  );
}
