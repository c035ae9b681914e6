import type { GuidanceTip } from '@tidecall/core/content/schemas';
import type { TipKind } from '@tidecall/core/content/vocabulary';
import { inLanguage } from '@tidecall/core/language';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icon';
import { Heading, Text } from '../../components/text';
import { useLanguage } from '../../hooks/use-language';

const LOOKS = {
  do: { icon: 'checkmark-circle', colour: 'success' },
  dont: { icon: 'close-circle', colour: 'danger' },
} as const;

interface Props {
  kind: TipKind;
  tips: readonly GuidanceTip[];
  headingLevel?: number;
  /** Shown above a tip's words, to say when it applies. */
  renderMark?: (tip: GuidanceTip) => ReactNode;
}

export function TipList({ kind, tips, headingLevel = 2, renderMark }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { icon, colour } = LOOKS[kind];
  if (tips.length === 0) return null;
  return (
    <View className="gap-2">
      <Heading variant="strong" colour={colour} aria-level={headingLevel}>
        {t(`tips.${kind}`)}
      </Heading>
      <View role="list" aria-label={t(`tips.${kind}`)} className="gap-2.5">
        {tips.map((tip) => (
          <View key={tip.id} role="listitem" accessible className="flex-row gap-2.5">
            <Icon name={icon} colour={colour} size={24} />
            <View className="flex-1 gap-0.5">
              {renderMark?.(tip)}
              <Text>{inLanguage(tip.text, language)}</Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
