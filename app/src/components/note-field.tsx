import { countCharacters } from '@tidecall/core/characters';
import { MAX_NOTE_CHARACTERS } from '@tidecall/core/reports/limits';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './text-field';

/** Text past the limit is kept and counted, since cutting a paste short would lose it unseen. */
export function NoteField({ error, ...field }: TextFieldProps & { value: string }) {
  const { t } = useTranslation();
  const length = { used: countCharacters(field.value.trim()), limit: MAX_NOTE_CHARACTERS };
  return (
    <TextField
      multiline
      hint={field.value ? t('details.notes.tally', length) : undefined}
      error={length.used > length.limit ? t('details.notes.tooLong', length) : error}
      {...field}
    />
  );
}
