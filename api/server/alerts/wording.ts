import { inLanguage, type Language } from '@tidecall/core/language';
import { describePosition } from '@tidecall/core/position/describe';
import { formatDegreesMinutes } from '@tidecall/core/position/format';
import { GROUP_NAMES, STATUS_NAMES } from '@tidecall/core/reports/status-names';
import { isLiveIncident } from '@tidecall/core/reports/vocabulary';
import { hongKongClock } from '@tidecall/core/time';
import type { Mail } from '../mail/mailer';
import type { PushMessage } from '../push/gateway';
import { PHRASES } from './phrases';
import type { Summary } from './summary';
import type { AlertKind } from './tables';

export interface AlertMessage {
  push: PushMessage;
  mail: Omit<Mail, 'to'>;
}

function animalOf({ speciesName, group, count }: Summary, language: Language): string {
  const name =
    !speciesName && group === 'unknown'
      ? PHRASES[language].unknownAnimal
      : inLanguage(speciesName ?? GROUP_NAMES[group], language);
  return count > 1 ? `${name} × ${count}` : name;
}

function formatAccuracy(accuracyM: number | null): string {
  return accuracyM === null ? '' : ` ±${Math.ceil(accuracyM)} m`;
}

export function wordAlert(
  kind: AlertKind | 'withdrawn',
  summary: Summary,
  language: Language,
): AlertMessage {
  const say = PHRASES[language];
  const status = inLanguage(STATUS_NAMES[summary.status], language);
  const animal = animalOf(summary, language);
  const place = describePosition(summary, language);
  const position =
    formatDegreesMinutes(summary) +
    formatAccuracy(summary.accuracyM) +
    (summary.locationEstimated ? say.estimated : '');
  const { date, time } = hongKongClock(summary.observedAt);
  const seen = `${date} ${time.slice(0, 'HH:MM'.length)}${say.hongKongTime}`;

  const title = say.prefix[kind] + status + say.colon + animal;
  const details = [
    [say.status, `${status} · ${say.setting[summary.setting]}`],
    [say.animal, animal],
    [say.place, place],
    [say.position, position],
    [say.seen, seen],
    [say.reference, summary.refCode],
  ].map((line) => line.join(say.colon));
  const stands = kind !== 'withdrawn';
  const link = stands ? ['', say.open, `tidecall://review/${summary.id}`] : [];

  return {
    push: {
      title,
      body: [place, position, `${seen} · ${summary.refCode}`].join('\n'),
      urgent: stands && isLiveIncident(summary.status),
      data: stands ? { reportId: summary.id } : {},
    },
    mail: {
      subject: `[${say.app}] ${title} · ${place} · ${summary.refCode}`,
      text: [say.lead[kind], '', ...details, ...link].join('\n'),
    },
  };
}

/** Urgent, so that a reviewer hears what a live animal's alert will sound like. */
export function wordTestAlert(language: Language): AlertMessage {
  const { app, testTitle, testBody } = PHRASES[language];
  return {
    push: { title: testTitle, body: testBody, urgent: true, data: {} },
    mail: { subject: `[${app}] ${testTitle}`, text: testBody },
  };
}
