import { describePosition } from '@tidecall/core/position/describe';
import type { Report, ReportEdit } from '@tidecall/core/reports/answer-schemas';
import type { Findings } from '@tidecall/core/reports/findings';
import type { ReportFieldName, ReportFields } from '@tidecall/core/reports/report-fields';
import { MINUTE_MS } from '@tidecall/core/time';
import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { Icon, type IconName } from '../../components/icon';
import { Heading, Text } from '../../components/text';
import { TONES, type Tone } from '../../components/tones';
import { useLanguage } from '../../hooks/use-language';
import {
  buildTimeline,
  type LocalUpdate,
  type TimelineItem,
  type UpdateItem,
} from '../../models/review/timeline';
import { getFieldFacts } from './report-facts';
import { ReportPhotos } from './report-photos';
import { DETAIL_NAME_BY_FIELD, useDetailValues, useFindingRows } from './use-detail-values';
import { useTimeWords } from './use-time-words';

const NOTABLE_DELAY_MS = 5 * MINUTE_MS;

/** Team entries share the warning tone, so that none can be mistaken for a message. */
export const TIMELINE_STYLES = {
  received: { icon: 'download', tone: 'neutral' },
  state: { icon: 'checkmark', tone: 'neutral' },
  edit: { icon: 'create', tone: 'neutral' },
  update: { icon: 'megaphone', tone: 'neutral' },
  message: { icon: 'chatbubble', tone: 'info' },
  note: { icon: 'lock-closed', tone: 'warning' },
  findings: { icon: 'clipboard', tone: 'warning' },
  link: { icon: 'link', tone: 'warning' },
} satisfies Record<TimelineItem['kind'], { icon: IconName; tone: Tone }>;

function formatTitle(item: TimelineItem, t: TFunction): string {
  switch (item.kind) {
    case 'state':
      return t(`reportView.state.${item.to}`);
    case 'update':
      return t(`reportView.change.${item.update.change}`);
    case 'link':
      return item.leadRefCode
        ? t('reportView.timeline.linked', { code: item.leadRefCode })
        : t('reportView.timeline.unlinked');
    default:
      return t(`reportView.timeline.${item.kind}`);
  }
}

function Quote({ text, tone }: { text: string | null; tone: Tone }) {
  if (!text) return null;
  return (
    <View className={clsx('rounded-2xl px-3 py-2', TONES[tone].fill)}>
      <Text selectable>{text}</Text>
    </View>
  );
}

function ChangedValue({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation();
  return (
    <Text selectable variant="small">
      {t('reportView.labelled', { label, value: value || t('reportView.timeline.cleared') })}
    </Text>
  );
}

function CorrectedValues({ fields, names }: { fields: ReportFields; names: ReportFieldName[] }) {
  const { t } = useTranslation();
  const values = useDetailValues()(getFieldFacts(fields, ''));
  return [...new Set(names.map((name) => DETAIL_NAME_BY_FIELD[name]))].map((name) => (
    <ChangedValue key={name} label={t(`reportView.${name}`)} value={values[name]} />
  ));
}

function ChangedFindings({ findings }: { findings: Partial<Findings> }) {
  return useFindingRows()(findings).map((row) => <ChangedValue key={row.label} {...row} />);
}

function EditedNames({ changedFields }: Pick<ReportEdit, 'changedFields'>) {
  const { t } = useTranslation();
  const labels = changedFields.map((name) =>
    t(`reportView.${name === 'photos' ? name : DETAIL_NAME_BY_FIELD[name]}`),
  );
  return <Text variant="small">{[...new Set(labels)].join(' · ')}</Text>;
}

function UpdateBody({ item, reportId }: { item: UpdateItem; reportId: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { text, lat, lng, correctedFields } = item.update;
  const shownPhotos = item.photos.map(({ id, stored, local }) => ({
    id,
    reportId,
    stored,
    fileName: local?.fileName,
  }));
  return (
    <>
      {item.receivedAt === null && (
        <Badge tone="warning" icon="cloud-offline" label={t('reportView.timeline.unsent')} />
      )}
      {item.fields && correctedFields && (
        <CorrectedValues
          fields={item.fields}
          names={Object.keys(correctedFields) as ReportFieldName[]}
        />
      )}
      {lat !== null && lng !== null && (
        <Text variant="small">{describePosition({ lat, lng }, language)}</Text>
      )}
      <Quote text={text} tone="neutral" />
      <ReportPhotos photos={shownPhotos} isCompact />
    </>
  );
}

function ItemBody({ item, reportId }: { item: TimelineItem; reportId: string }) {
  switch (item.kind) {
    case 'state':
      return <Quote text={item.note} tone="info" />;
    case 'edit':
      return <EditedNames changedFields={item.changedFields} />;
    case 'update':
      return <UpdateBody item={item} reportId={reportId} />;
    case 'message':
    case 'note':
      return <Quote text={item.text} tone={TIMELINE_STYLES[item.kind].tone} />;
    case 'findings':
      return <ChangedFindings findings={item.findings} />;
    default:
      return null;
  }
}

function Byline({ item }: { item: TimelineItem }) {
  const { t } = useTranslation();
  const formatTime = useTimeWords();
  const parts = [formatTime(item.at)];
  if ('byName' in item && item.byName) parts.push(item.byName);
  if (item.kind === 'update' && item.receivedAt) {
    const isDelayed = Date.parse(item.receivedAt) - Date.parse(item.at) > NOTABLE_DELAY_MS;
    const time = formatTime(item.receivedAt);
    if (isDelayed) parts.push(t('reportView.timeline.receivedAt', { time }));
  }
  return (
    <Text variant="small" colour="muted">
      {parts.join(' · ')}
    </Text>
  );
}

interface Props {
  reportId: string;
  /** Null before the server has the report. */
  report: Report | null;
  /** Any that `report` lacks are shown as unsent. */
  localUpdates?: LocalUpdate[];
  /** Buttons under the list. */
  children?: ReactNode;
}

/** A report's states, edits, updates and messages. A reviewer's also has the team's entries. */
export function ReportTimeline({ reportId, report, localUpdates, children }: Props) {
  const { t } = useTranslation();
  const items = buildTimeline(report, localUpdates);
  if (items.length === 0) return null;
  return (
    <Card>
      <Heading>{t('reportView.history')}</Heading>
      <View role="list" aria-label={t('reportView.history')}>
        {items.map((item, index) => {
          const { icon, tone } = TIMELINE_STYLES[item.kind];
          const isLast = index === items.length - 1;
          return (
            <View key={item.id} role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <View className={clsx('rounded-full p-1.5', TONES[tone].fill)}>
                  <Icon name={icon} size={16} colour={TONES[tone].colour} />
                </View>
                {!isLast && <View className="w-0.5 flex-1 bg-line" />}
              </View>
              <View className={clsx('flex-1 gap-1.5 pt-0.5', !isLast && 'pb-4')}>
                <View>
                  <Text variant="strong">{formatTitle(item, t)}</Text>
                  <Byline item={item} />
                </View>
                <ItemBody item={item} reportId={reportId} />
              </View>
            </View>
          );
        })}
      </View>
      {children}
    </Card>
  );
}
