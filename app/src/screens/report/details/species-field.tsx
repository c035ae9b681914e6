import { inLanguage } from '@tidecall/core/language';
import { GROUP_NAMES } from '@tidecall/core/reports/status-names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/icon';
import { SpeciesPicture } from '../../../features/content/species-picture';
import { useDraft } from '../../../features/draft/use-draft';
import { useLanguage } from '../../../hooks/use-language';
import { useContent, useReportedSpecies } from '../../../queries/content';
import { PickerField } from '../../../components/picker-field';
import { SpeciesSheet } from './species-sheet';

export function SpeciesField({ error }: { error?: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form } = useDraft();
  const { species } = useContent();
  const [isOpen, setOpen] = useState(false);
  const chosen = species.find(({ id }) => id === form.speciesId);
  const commonName = useReportedSpecies(form.speciesId)?.commonName;
  const name = form.speciesHint
    ? t(`details.speciesHint.${form.speciesHint}`)
    : inLanguage(commonName ?? GROUP_NAMES.unknown, language);

  return (
    <>
      <PickerField
        label={t('details.species')}
        error={error}
        value={name}
        picture={
          chosen ? (
            <SpeciesPicture species={chosen} className="w-20 rounded-xl" />
          ) : (
            <Icon name="images-outline" />
          )
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && <SpeciesSheet onClose={() => setOpen(false)} />}
    </>
  );
}
