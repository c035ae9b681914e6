import type { GuidanceTip } from '@tidecall/core/content/schemas';
import { getSoleSetting, topTips, type Situation } from '@tidecall/core/content/top-tips';
import type { TipKind } from '@tidecall/core/content/vocabulary';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { useContent } from '../../queries/content';
import { TipList } from './tip-list';

function SettingMark({ tip }: { tip: GuidanceTip }) {
  const { t } = useTranslation();
  const setting = getSoleSetting(tip);
  return (
    setting && (
      <Text variant="caption" colour="accent" className="font-bold">
        {t(`tips.only.${setting}`)}
      </Text>
    )
  );
}

interface Props {
  situation: Situation;
  kinds?: TipKind[];
}

/** The don'ts come first, since they prevent the most harm. */
export function TopTips({ situation, kinds = ['dont', 'do'] }: Props) {
  const { dos, donts } = topTips(useContent().tips, situation);
  return (
    <Card className="gap-4 py-3">
      {kinds.map((kind) => (
        <TipList
          key={kind}
          kind={kind}
          tips={kind === 'do' ? dos : donts}
          renderMark={(tip) => !situation.setting && <SettingMark tip={tip} />}
        />
      ))}
    </Card>
  );
}
