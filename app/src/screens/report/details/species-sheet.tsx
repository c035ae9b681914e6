import type { Species } from '@tidecall/core/content/schemas';
import { inLanguage } from '@tidecall/core/language';
import { GROUP_NAMES } from '@tidecall/core/reports/status-names';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '../../../components/button';
import { Icon } from '../../../components/icon';
import { Sheet } from '../../../components/sheet';
import { Text } from '../../../components/text';
import { SpeciesPicture } from '../../../features/content/species-picture';
import { useLanguage } from '../../../hooks/use-language';

interface Props {
  species: Species[];
  chosen: Species | null;
  onChoose: (species: Species | null) => void;
  onClose: () => void;
}

export function SpeciesSheet({ species, chosen, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = t('details.whichSpecies');
  const notSure = (
    <Button
      variant="secondary"
      icon="help-circle"
      label={inLanguage(GROUP_NAMES.unknown, language)}
      onPress={() => onChoose(null)}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={notSure}>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {species.map((each) => (
          <Pressable
            key={each.id}
            role="radio"
            aria-checked={each === chosen}
            onPress={() => onChoose(each)}
            className={clsx(
              'w-[48%] min-w-[8rem] gap-1 rounded-2xl border-2 p-1 active:opacity-70',
              each === chosen ? 'border-accent bg-accent-tint' : 'border-line',
            )}
          >
            <SpeciesPicture species={each} className="rounded-xl" />
            <View className="grow flex-row items-center justify-center gap-1 px-1 pb-1">
              {each === chosen && <Icon name="checkmark-circle" />}
              <Text variant="label" className="shrink text-center">
                {inLanguage(each.commonName, language)}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
