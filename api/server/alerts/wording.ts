import { inLanguage, type Language } from '@tidecall/core/language';
import { describePosition } from '@tidecall/core/position/describe';
import { formatDegreesMinutes, formatMapLink } from '@tidecall/core/position/format';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { GROUP_NAMES, STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { isIncident, isLiveIncident } from '@tidecall/core/reports/vocabulary';
import { hongKongClock } from '@tidecall/core/time';
import type { Mail } from '../mail/mailer';
import type { PushMessage } from '../push/gateway';
import { isActionable, type DueAlert } from './alert-rules';
import { PHRASES, type Phrases } from './phrases';
import type { Summary } from './summary';

/** Keeps a combined push well under the gateways' limit of 4 KB. */
const MAX_PUSH_LINES = 10;

export interface AlertMessage {
  push: PushMessage;
  mail: Omit<Mail, 'to'>;
}

export const formatAppLink = (reportId: string) => `tidecall://review/${reportId}`;

function joinParts(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function getAnimalName({ speciesName, speciesHint, group }: Summary, language: Language): string {
  const phrases = PHRASES[language];
  if (speciesName) return inLanguage(speciesName, language);
  if (speciesHint === 'whale') return phrases.unknownWhale;
  const name =
    group === 'unknown' ? phrases.unknownAnimal : inLanguage(GROUP_NAMES[group], language);
  return speciesHint === 'unlisted' ? name + phrases.unlisted : name;
}

function formatPosition(summary: Summary, phrases: Phrases): string {
  const accuracy = summary.accuracyM === null ? '' : ` ±${Math.ceil(summary.accuracyM)} m`;
  const estimated = summary.locationEstimated ? phrases.estimated : '';
  return formatDegreesMinutes(summary) + accuracy + estimated;
}

function formatTime(instant: string): string {
  const { date, time } = hongKongClock(instant);
  return `${date} ${time.slice(0, 'HH:MM'.length)}`;
}

function selectLead({ kind, state }: DueAlert): keyof Phrases['lead'] {
  if (state === 'closed') return kind === 'update' ? 'updateAfterClosing' : 'closed';
  return kind === 'new' && state && isAcknowledged(state) ? 'acknowledged' : kind;
}

/** Words one alert: its `headline` of one line, its mail `text`, and its push if it goes alone. */
function wordAlert(alert: DueAlert, language: Language, publicUrl: string | undefined) {
  const { kind, summary, updates } = alert;
  const phrases = PHRASES[language];
  // A turtle ashore is a sighting too, so "free-swimming" could be untrue.
  const status = isIncident(summary.status)
    ? inLanguage(STATUS_NAMES[summary.status], language)
    : phrases.sighting;
  const gear = summary.status === 'entangled' && summary.gear ? phrases.gear[summary.gear] : null;
  const animal =
    getAnimalName(summary, language) + (summary.count > 1 ? ` × ${summary.count}` : '');
  const place = describePosition(summary, language);
  const position = formatPosition(summary, phrases);
  const seen =
    formatTime(summary.observedAt) +
    (summary.timeEstimated ? phrases.estimatedHongKongTime : phrases.hongKongTime);
  const changes = updates.map(({ change }) => phrases.change[change]);

  const lead = selectLead(alert);
  const title = phrases.prefix[lead === 'closed' ? lead : kind] + status + phrases.colon + animal;
  const details = [
    ...updates.map(({ change, observedAt }) => [
      phrases.update,
      joinParts(phrases.change[change], formatTime(observedAt)),
    ]),
    [phrases.status, joinParts(status, gear, phrases.setting[summary.setting])],
    [phrases.animal, animal],
    [phrases.place, place],
    [phrases.position, position],
    [phrases.seen, seen],
    [phrases.reference, summary.refCode],
  ];
  if (kind !== 'withdrawn') {
    // Many mail apps make only http and https addresses into links.
    const link = publicUrl
      ? `${publicUrl}/open/${summary.id}?lang=${language}`
      : formatAppLink(summary.id);
    details.push([phrases.map, formatMapLink(summary)], [phrases.open, link]);
  }

  const pushLines = [
    joinParts(...changes.slice(-MAX_PUSH_LINES)),
    joinParts(place, gear),
    position,
    joinParts(seen, summary.refCode),
  ];
  return {
    headline: joinParts(title, changes.at(-1), place, summary.refCode),
    text: [phrases.lead[lead], '', ...details.map((line) => line.join(phrases.colon))].join('\n'),
    push: {
      title,
      body: pushLines.filter(Boolean).join('\n'),
      urgent: isActionable(alert) && isLiveIncident(summary.status),
      data: kind === 'withdrawn' ? {} : { reportId: summary.id },
    } satisfies PushMessage,
  };
}

/** Words `alerts`, in the order given, as one message. Returns undefined if there are none. */
export function wordAlerts(
  alerts: DueAlert[],
  language: Language,
  publicUrl?: string,
): AlertMessage | undefined {
  const phrases = PHRASES[language];
  const items = alerts.map((alert) => wordAlert(alert, language, publicUrl));
  const [first] = items;
  if (!first) return undefined;
  if (items.length === 1) {
    const subject = `[${phrases.app}] ${first.headline}`;
    return { push: first.push, mail: { subject, text: first.text } };
  }

  const count = phrases.countAlerts(items.length);
  const pushLines = items.slice(0, MAX_PUSH_LINES).map(({ headline }) => headline);
  if (items.length > MAX_PUSH_LINES)
    pushLines.push(phrases.countMore(items.length - MAX_PUSH_LINES));
  const sections = items.map(({ push, text }, index) => `${index + 1}. ${push.title}\n${text}`);
  return {
    push: {
      title: joinParts(count, first.push.title),
      body: pushLines.join('\n'),
      urgent: items.some(({ push }) => push.urgent),
      data: { tab: 'review' },
    },
    mail: {
      subject: `[${phrases.app}] ${joinParts(count, first.headline)}`,
      text: [phrases.combinedLead, ...sections].join('\n\n\n'),
    },
  };
}

/** Leaves out the message itself, because a push shows on a locked screen. */
export function wordReporterPush(
  { id, refCode }: Pick<Summary, 'id' | 'refCode'>,
  language: Language,
): PushMessage {
  const { messageTitle, wordMessageBody } = PHRASES[language];
  const body = wordMessageBody(refCode);
  return { title: messageTitle, body, urgent: false, data: { ownReportId: id } };
}

/** Urgent, so that a reviewer hears what a live animal's alert will sound like. */
export function wordTestAlert(language: Language): AlertMessage {
  const { app, testTitle, testBody } = PHRASES[language];
  return {
    push: { title: testTitle, body: testBody, urgent: true, data: {} },
    mail: { subject: `[${app}] ${testTitle}`, text: testBody },
  };
}
