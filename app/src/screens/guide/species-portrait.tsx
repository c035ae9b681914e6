import type { Species } from '@tidecall/core/content/schemas';
import { inLanguage } from '@tidecall/core/language';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { photographOf } from '../../features/content/photographs';
import { SpeciesPicture } from '../../features/content/species-picture';
import { useLanguage } from '../../hooks/use-language';

/** The plates that have a second, smaller figure. */
const INSETS = new Map<string, 'calf' | 'head'>([
  ['sousa-chinensis', 'calf'],
  ['balaenoptera-edeni', 'head'],
  ['balaenoptera-omurai', 'head'],
  ['caretta-caretta', 'head'],
  ['chelonia-mydas', 'head'],
  ['eretmochelys-imbricata', 'head'],
  ['lepidochelys-olivacea', 'head'],
]);

export function SpeciesPortrait({ species }: { species: Species }) {
  const { t } = useTranslation();
  const name = inLanguage(species.commonName, useLanguage());
  const credit = photographOf(species)?.credit;
  const inset = INSETS.get(species.id);
  const caption = credit ? t('species.credit', { credit }) : inset && t(`species.inset.${inset}`);
  return (
    <View className="gap-1">
      <SpeciesPicture species={species} label={t('species.picture', { name })} />
      {caption !== undefined && (
        <Text variant="caption" colour="muted" className="px-2 text-right">
          {caption}
        </Text>
      )}
    </View>
  );
}
