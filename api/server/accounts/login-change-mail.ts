import { randomUUID } from 'node:crypto';
import { uuidString } from '@tidecall/core/base-schemas';
import { inLanguage, type Language } from '@tidecall/core/language';
import * as v from 'valibot';
import { readOperator } from '../content/editions';
import type { Database } from '../db/database';
import { defineJob, enqueue } from '../jobs/job';
import { ignoreMissingMailbox } from '../mail/mailer';
import type { User } from './profile';

const WORDS: Record<Language, { subject: string; change: string; advice: string; id: string }> = {
  en: {
    subject: 'Your Tidecall login has changed',
    change:
      'The login of your Tidecall account was changed, using your password. This address no longer signs in to it.',
    advice:
      'If this was you, there is nothing to do. If not, tell the team that runs Tidecall at once, and give them the account id below.',
    id: 'Account id: ',
  },
  'zh-Hant': {
    subject: '你的海訊登入名稱已更改',
    change: '有人以你的密碼更改了你的海訊帳戶登入名稱，此電郵地址已不能用作登入。',
    advice: '如屬你本人的操作，毋須理會此電郵；否則請立即通知海訊的營運團隊，並提供以下帳戶編號。',
    id: '帳戶編號：',
  },
  'zh-Hans': {
    subject: '你的海讯登录名已更改',
    change: '有人使用你的密码更改了你的海讯账户登录名，此邮箱已不能用于登录。',
    advice: '如果是你本人的操作，请忽略此邮件；否则请立即通知海讯的运营团队，并提供以下账户编号。',
    id: '账户编号：',
  },
};

async function readSignature(db: Database, language: Language): Promise<string[]> {
  const operator = await readOperator(db);
  if (!operator) return [];
  const lines = [inLanguage(operator.name, language), operator.email, operator.phone];
  return [lines.filter(Boolean).join('\n')];
}

export const mailLoginChangeJob = defineJob(
  'mail_login_change',
  v.object({ userId: uuidString, noticeId: uuidString }),
  async ({ userId, noticeId }, { db, mailer }) => {
    const notice = await db
      .selectFrom('loginChangeNotices')
      .select(['email', 'language'])
      .where('id', '=', noticeId)
      .executeTakeFirst();
    if (!notice) return;
    const { subject, change, advice, id } = WORDS[notice.language];
    const signature = await readSignature(db, notice.language);
    const text = [change, advice, id + userId, ...signature].join('\n\n');
    await mailer.send({ to: notice.email, subject, text }).catch(ignoreMissingMailbox);
    await db.deleteFrom('loginChangeNotices').where('id', '=', noticeId).execute();
  },
  'accounts',
);

/** `user` is the row before the change. Its address goes in a table, since no payload holds one. */
export async function enqueueLoginChangeNotice(trx: Database, user: User): Promise<void> {
  const { id: userId, email, language } = user;
  if (!email) return;
  const noticeId = randomUUID();
  await trx
    .insertInto('loginChangeNotices')
    .values({ id: noticeId, userId, email, language })
    .execute();
  await enqueue(trx, mailLoginChangeJob.with({ userId, noticeId }));
}
