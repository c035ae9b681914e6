import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../hooks/use-palette';
import { Field, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const TILE_MIN_WIDTH = 88;
const COLUMN_MIN_WIDTH = 136;

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  drawing?: (colour: string) => ReactNode;
}

interface Props<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Puts the picture above the words, three to a row. */
  tiles?: boolean;
  /** Gives the choices equal widths, two to a row. */
  twoColumns?: boolean;
}

/** One-tap choices, big enough for a wet thumb. They wrap as the text grows. */
export function ChoiceGroup<Value extends string>({
  choices,
  value,
  onChange,
  tiles,
  twoColumns,
  ...field
}: Props<Value>) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {choices.map((choice) => {
          const chosen = choice.value === value;
          const colour = chosen ? 'on-accent' : 'accent';
          return (
            <Pressable
              key={choice.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(choice.value)}
              style={[
                tiles && { minWidth: TILE_MIN_WIDTH * fontScale },
                twoColumns && {
                  minWidth: COLUMN_MIN_WIDTH * Math.min(fontScale, 2),
                  minHeight: 64,
                },
              ]}
              className={clsx(
                'min-h-14 max-w-full grow items-center justify-center rounded-2xl border py-2 active:opacity-70',
                tiles ? 'basis-[5.5rem] gap-0.5 px-1' : 'min-w-14 flex-row gap-2 px-3',
                twoColumns && 'basis-[8.5rem]',
                chosen ? 'border-accent bg-accent' : 'border-edge bg-card',
              )}
            >
              {choice.icon && <Icon name={choice.icon} colour={colour} />}
              {choice.drawing?.(palette[colour])}
              <Text variant="label" colour={colour} className="shrink text-center">
                {choice.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
