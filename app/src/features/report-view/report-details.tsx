import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Heading, Text } from '../../components/text';
import type { ReportFacts } from './report-facts';
import { useDetailValues, type DetailName } from './use-detail-values';

export function Detail({ label, value }: { label: string; value: string | null }) {
  if (!value) return null;
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-4">
      <Text variant="small" colour="muted" className="shrink">
        {label}
      </Text>
      <Text selectable className="max-w-full">
        {value}
      </Text>
    </View>
  );
}

const ANIMAL_ROWS: DetailName[] = ['seen', 'animal', 'howMany', 'gear', 'setting', 'activity'];
const REPORTER_ROWS: DetailName[] = ['contactName', 'contactPhone', 'notes'];

interface Props {
  facts: ReportFacts;
  title?: string;
  /** Adds the contact and the notes, which Review shows higher on its page. */
  withContact?: boolean;
}

export function ReportDetails({ facts, title, withContact }: Props) {
  const { t } = useTranslation();
  const values = useDetailValues()(facts);
  const names = withContact ? [...ANIMAL_ROWS, ...REPORTER_ROWS] : ANIMAL_ROWS;
  return (
    <Card>
      <Heading>{title ?? t('reportView.details')}</Heading>
      <Detail label={t('reportView.refCode')} value={facts.refCode} />
      {names.map((name) => (
        <Detail key={name} label={t(`reportView.${name}`)} value={values[name]} />
      ))}
    </Card>
  );
}
