import { inLanguage } from '@tidecall/core/language';
import { GROUP_NAMES } from '@tidecall/core/reports/status-names';
import type { SpeciesHint } from '@tidecall/core/reports/vocabulary';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../../components/button';
import { Icon } from '../../../components/icon';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { SpeciesPicture } from '../../../features/content/species-picture';
import { useDraft } from '../../../features/draft/use-draft';
import { useLanguage } from '../../../hooks/use-language';
import { withSpecies, withSpeciesHint } from '../../../models/form/form-changes';
import type { UpdateForm } from '../../../models/form/report-form';
import { useContent } from '../../../queries/content';

interface TileProps {
  label: string;
  picture?: ReactNode;
  isChosen: boolean;
  onPress: () => void;
}

function SpeciesTile({ label, picture, isChosen, onPress }: TileProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      className={clsx(
        'min-h-14 w-[48%] min-w-[8rem] gap-1 rounded-2xl border-2 p-1 active:opacity-70',
        isChosen ? 'border-accent bg-accent-tint' : 'border-line',
      )}
    >
      {picture}
      <View className="grow flex-row items-center justify-center gap-1 px-1 py-0.5">
        {isChosen && <Icon name="checkmark-circle" />}
        <Text variant="label" className="shrink text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function SpeciesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { form, updateForm } = useDraft();
  const allSpecies = useContent().species;
  const groupSpecies = allSpecies.filter(({ group }) => group === form.group);
  const hints: SpeciesHint[] = form.group === 'turtle' ? ['unlisted'] : ['whale', 'unlisted'];
  const title = t('details.whichSpecies');

  const choose: UpdateForm = (change) => {
    updateForm(change);
    onClose();
  };

  const notSure = (
    <Button
      variant="secondary"
      icon="help-circle"
      label={inLanguage(GROUP_NAMES.unknown, language)}
      onPress={() => choose((held) => withSpecies(held, null))}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={notSure}>
      <View role="radiogroup" aria-label={title} className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          {hints.map((hint) => (
            <SpeciesTile
              key={hint}
              label={t(`details.speciesHint.${hint}`)}
              isChosen={hint === form.speciesHint}
              onPress={() => choose((held) => withSpeciesHint(held, hint))}
            />
          ))}
        </View>
        <View className="flex-row flex-wrap gap-2">
          {(groupSpecies.length > 0 ? groupSpecies : allSpecies).map((species) => (
            <SpeciesTile
              key={species.id}
              label={inLanguage(species.commonName, language)}
              picture={<SpeciesPicture species={species} className="rounded-xl" />}
              isChosen={species.id === form.speciesId}
              onPress={() => choose((held) => withSpecies(held, species))}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}
