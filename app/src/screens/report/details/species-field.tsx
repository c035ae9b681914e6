import type { Species } from '@tidecall/core/content/schemas';
import { inLanguage } from '@tidecall/core/language';
import { GROUP_NAMES } from '@tidecall/core/reports/status-names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/icon';
import { SpeciesPicture } from '../../../features/content/species-picture';
import { useDraft } from '../../../features/draft/use-draft';
import { useLanguage } from '../../../hooks/use-language';
import { withSpecies } from '../../../models/form/form-changes';
import { useContent } from '../../../queries/content';
import { PickerField } from './picker-field';
import { SpeciesSheet } from './species-sheet';

export function SpeciesField({ error }: { error?: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form, updateForm } = useDraft();
  const { species } = useContent();
  const [isOpen, setOpen] = useState(false);
  const chosen = species.find(({ id }) => id === form.speciesId) ?? null;
  const ofGroup = species.filter(({ group }) => group === form.group);

  function choose(choice: Species | null) {
    updateForm((held) => withSpecies(held, choice));
    setOpen(false);
  }

  return (
    <>
      <PickerField
        label={t('details.species')}
        error={error}
        value={inLanguage(chosen?.commonName ?? GROUP_NAMES.unknown, language)}
        picture={
          chosen ? (
            <SpeciesPicture species={chosen} className="w-20 rounded-xl" />
          ) : (
            <Icon name="images-outline" />
          )
        }
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <SpeciesSheet
          species={ofGroup.length > 0 ? ofGroup : species}
          chosen={chosen}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
