import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/chip';
import { Field, FieldError } from '../../components/field';
import { PickerField } from '../../components/picker-field';
import { useSpeciesName } from '../../features/report-view/use-report-words';
import { useContent } from '../../queries/content';

interface Props<Value> {
  label: string;
  error?: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  /** The label of null. Without one, the options stay open until one is chosen. */
  emptyLabel?: string;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** One choice from a long list. It expands in place, since it is already inside a sheet. */
export function SelectField<Value extends string>(props: Props<Value>) {
  const { label, error, options, getLabel, emptyLabel, value, onChange } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const valueLabel = value === null ? emptyLabel : getLabel(value);
  if (!isExpanded && valueLabel) {
    return (
      <PickerField
        label={label}
        error={error}
        value={valueLabel}
        picture={null}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  const renderOption = (option: Value | null, optionLabel: string) => (
    <Chip
      key={option}
      label={optionLabel}
      selected={option === value}
      onPress={() => {
        onChange(option);
        setIsExpanded(false);
      }}
    />
  );
  return (
    <Field label={label}>
      {error && <FieldError message={error} />}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {emptyLabel && renderOption(null, emptyLabel)}
        {options.map((option) => renderOption(option, getLabel(option)))}
      </View>
    </Field>
  );
}

interface SpeciesProps extends Omit<Props<string>, 'options' | 'getLabel'> {
  /** Its species, then its group, come first among the options. */
  reported?: { speciesId: string | null; group: string };
}

export function SpeciesSelect({ reported, ...field }: SpeciesProps) {
  const { species } = useContent();
  const getSpeciesName = useSpeciesName();
  const orderedSpecies = new Set([
    ...species.filter(({ id }) => id === reported?.speciesId),
    ...species.filter(({ group }) => group === reported?.group),
    ...species,
  ]);
  return (
    <SelectField
      options={[...orderedSpecies].map(({ id }) => id)}
      getLabel={(id) => getSpeciesName(id) ?? id}
      {...field}
    />
  );
}
