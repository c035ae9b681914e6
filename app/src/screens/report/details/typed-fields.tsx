import { countCharacters } from '@tidecall/core/characters';
import { MAX_NOTE_CHARACTERS } from '@tidecall/core/reports/limits';
import { isIncident } from '@tidecall/core/reports/vocabulary';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../components/text-field';
import { useDraft } from '../../../features/draft/use-draft';

type TypedName = 'notes' | 'contactName' | 'contactPhone';

function TypedField({ name, ...field }: TextFieldProps & { name: TypedName }) {
  const { form, updateForm } = useDraft();
  return (
    <TextField
      value={form[name]}
      onChangeText={(text) => updateForm((held) => ({ ...held, [name]: text }))}
      {...field}
    />
  );
}

/** Text past the limit is kept and counted, since cutting a paste short would lose it unseen. */
export function NotesField({ error }: { error?: string }) {
  const { t } = useTranslation();
  const { notes, status } = useDraft().form;
  const tally = { used: countCharacters(notes.trim()), limit: MAX_NOTE_CHARACTERS };
  return (
    <TypedField
      multiline
      name="notes"
      label={t('details.notes.label')}
      placeholder={t(isIncident(status) ? 'details.notes.incident' : 'details.notes.sighting')}
      hint={notes ? t('details.notes.tally', tally) : undefined}
      error={tally.used > tally.limit ? t('details.notes.tooLong', tally) : error}
    />
  );
}

export function NameField({ error }: { error?: string }) {
  const { t } = useTranslation();
  return (
    <TypedField
      name="contactName"
      label={t('details.contact.name')}
      error={error}
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}

export function PhoneField({ error }: { error?: string }) {
  const { t } = useTranslation();
  const { status } = useDraft().form;
  return (
    <TypedField
      name="contactPhone"
      label={t('details.contact.phone')}
      hint={t(isIncident(status) ? 'details.contact.incident' : 'details.contact.sighting')}
      error={error}
      autoComplete="tel"
      inputMode="tel"
      returnKeyType="done"
    />
  );
}
