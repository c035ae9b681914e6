import { Text, type TextColour } from '../../components/text';

interface Props {
  children: string;
  colour?: TextColour;
  isSmallPrint?: boolean;
}

/** Words laid over a map keep their size, as its own names do, so that large text never hides it. */
export function MapText({ isSmallPrint, ...props }: Props) {
  const size = isSmallPrint ? 'text-[11px] leading-[14px]' : 'text-[15px] font-bold leading-[20px]';
  return <Text allowFontScaling={false} className={size} {...props} />;
}
