import { isIncident } from '@tidecall/core/reports/vocabulary';
import { useTranslation } from 'react-i18next';
import { NoteField } from '../../../components/note-field';
import { TextField, type TextFieldProps } from '../../../components/text-field';
import { useDraft } from '../../../features/draft/use-draft';

type TypedName = 'contactName' | 'contactPhone';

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

export function NotesField({ error }: { error?: string }) {
  const { t } = useTranslation();
  const { form, updateForm } = useDraft();
  return (
    <NoteField
      label={t('details.notes.label')}
      placeholder={t(isIncident(form.status) ? 'details.notes.incident' : 'details.notes.sighting')}
      error={error}
      value={form.notes}
      onChangeText={(notes) => updateForm((held) => ({ ...held, notes }))}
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
