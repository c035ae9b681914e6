import { tva } from '@gluestack-ui/nativewind-utils/tva';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'text-4xl font-extrabold',
  title: 'text-2xl font-extrabold',
  heading: 'text-lg font-extrabold',
  strong: 'text-base font-bold',
  body: 'text-base',
  label: 'text-sm font-bold',
  small: 'text-sm',
  caption: 'text-xs',
};

const COLOURS = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
  'on-accent': 'text-on-accent',
  'on-alarm': 'text-on-alarm',
};
export type TextColour = keyof typeof COLOURS;

const classes = tva({ base: 'font-sans', variants: { variant: VARIANTS, colour: COLOURS } });

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  colour?: TextColour;
}

export function Text({ variant = 'body', colour = 'ink', className, ...props }: Props) {
  return <NativeText className={classes({ variant, colour, class: className })} {...props} />;
}

/** The title of a card or section, for screen readers too. */
export function Heading(props: Props) {
  return <Text variant="heading" role="heading" aria-level={2} {...props} />;
}
