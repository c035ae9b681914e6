import { View } from 'react-native';
import { Chip } from '../../components/chip';
import { Field } from '../../components/field';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value[];
  onChange: (value: Value[]) => void;
}

/** Any number of choices. The value keeps the options' order, so equal choices compare as equal. */
export function ChipSet<Value extends string>({
  label,
  options,
  getLabel,
  value,
  onChange,
}: Props<Value>) {
  const toggle = (toggled: Value) =>
    onChange(options.filter((option) => value.includes(option) !== (option === toggled)));
  return (
    <Field label={label}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={getLabel(option)}
            icon={value.includes(option) ? 'checkmark' : 'add'}
            selected={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </View>
    </Field>
  );
}
