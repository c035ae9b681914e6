import type { GuidanceTip } from '@tidecall/core/content/schemas';
import { TIP_KINDS } from '@tidecall/core/content/vocabulary';
import type { Status } from '@tidecall/core/reports/vocabulary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/icon';
import { Heading, Text } from '../../components/text';
import { TipList } from '../../features/content/tip-list';
import { useContent } from '../../queries/content';
import { animalsOf, inSections, type TipSection } from './tip-sections';

const ICONS: Record<TipSection, IconName> = {
  anywhere: 'compass',
  hook: 'fish',
  shore: 'footsteps',
  sea: 'boat',
};

function AnimalMark({ tip }: { tip: GuidanceTip }) {
  const { t } = useTranslation();
  const animals = animalsOf(tip);
  return (
    animals && (
      <Text variant="label" colour="accent">
        {t(`safety.animals.${animals}`)}
      </Text>
    )
  );
}

export function StatusAdvice({ status }: { status: Status }) {
  const { t } = useTranslation();
  const sections = inSections(useContent().tips.filter((tip) => tip.status === status));
  return sections.map(({ section, tips }) => (
    <View key={section}>
      <View className="flex-row items-center gap-2.5 bg-accent-tint px-4 py-2.5">
        <Icon name={ICONS[section]} size={24} />
        <Heading variant="strong" colour="accent" aria-level={2} className="flex-1">
          {t(`safety.sections.${section}`)}
        </Heading>
      </View>
      <View className="gap-4 px-4 pb-4 pt-3">
        {TIP_KINDS.map((kind) => (
          <TipList
            key={kind}
            kind={kind}
            tips={tips.filter((tip) => tip.kind === kind)}
            headingLevel={3}
            renderMark={(tip) => section !== 'hook' && <AnimalMark tip={tip} />}
          />
        ))}
      </View>
    </View>
  ));
}
