import { topTips, type Situation } from '@tidecall/core/content/top-tips';
import { Card } from '../../components/card';
import { TipList } from '../../features/content/tip-list';
import { useContent } from '../../queries/content';

export function TopTips({ situation }: { situation: Situation }) {
  const { dos, donts } = topTips(useContent().tips, situation);
  return (
    <Card className="gap-4">
      <TipList kind="do" tips={dos} />
      <TipList kind="dont" tips={donts} />
    </Card>
  );
}
