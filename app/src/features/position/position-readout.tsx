import { describePosition } from '@tidecall/core/position/describe';
import { formatDegreesMinutes } from '@tidecall/core/position/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/badge';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useLanguage } from '../../hooks/use-language';
import { lengthWords } from '../../locales/length-words';
import type { Pin, Spot } from '../../models/position/pin';

interface Props {
  position: Spot & Partial<Pick<Pin, 'source'>>;
  estimated?: boolean;
  /** How to make it more exact. */
  advice?: string;
  /** Announces each new position to screen readers. */
  isLive?: boolean;
}

/** A position in words and in degrees and minutes, with how far to trust it. */
export function PositionReadout({ position, estimated = false, advice, isLive }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const description = describePosition(position, language);
  useAnnouncement(isLive ? description : undefined);
  const { accuracyM, source } = position;
  const accuracy =
    accuracyM === null
      ? t('position.accuracyUnknown')
      : t('position.within', { length: lengthWords(t, accuracyM) });
  return (
    <View className="gap-0.5">
      <Text variant="strong">{description}</Text>
      <Text selectable>{formatDegreesMinutes(position)}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="small" colour="muted" className="shrink">
          {source ? `${accuracy} · ${t(`position.source.${source}`)}` : accuracy}
        </Text>
        {estimated && <Badge tone="warning" label={t('position.estimated')} />}
        {advice && (
          <Text variant="label" colour="warning" className="shrink">
            {advice}
          </Text>
        )}
      </View>
    </View>
  );
}
