import { Text } from '../../components/text';

/**
 * Spaced out for the eye, and spelled out for a screen reader. It never wraps: large text enlarges
 * it only as far as the line allows.
 */
export function RefCode({ code }: { code: string }) {
  return (
    <Text
      selectable
      adjustsFontSizeToFit
      numberOfLines={1}
      variant="heading"
      aria-label={[...code].join(' ')}
      className="max-w-full text-[26px] leading-[32px] tracking-[2px]"
    >
      {code}
    </Text>
  );
}
