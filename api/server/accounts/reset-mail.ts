import { randomUUID } from 'node:crypto';
import { uuidString } from '@tidecall/core/base-schemas';
import type { Language } from '@tidecall/core/language';
import * as v from 'valibot';
import { defineJob } from '../jobs/job';
import { ignoreMissingMailbox } from '../mail/mailer';
import { findUser } from './profile';
import { RESET_CODE_MINUTES as MINUTES, revokeEarlierCodes, storeResetCode } from './reset-codes';

const WORDS: Record<Language, { subject: string; before: string; after: string }> = {
  en: {
    subject: 'Your Tidecall reset code',
    before: 'Enter this code in Tidecall to choose a new password:',
    after: `It works once, within ${MINUTES} minutes. If you did not ask for it, ignore this e-mail and your password stays as it is.`,
  },
  'zh-Hant': {
    subject: '海訊重設密碼驗證碼',
    before: '請在海訊輸入以下驗證碼，以設定新密碼：',
    after: `驗證碼於 ${MINUTES} 分鐘內有效，只可使用一次。如你沒有要求重設密碼，請不用理會此電郵，密碼不會更改。`,
  },
  'zh-Hans': {
    subject: '海讯重置密码验证码',
    before: '请在海讯中输入以下验证码，设置新密码：',
    after: `验证码 ${MINUTES} 分钟内有效，仅可使用一次。如非本人操作，请忽略此邮件，密码不会改变。`,
  },
};

/** The code is derived from `requestId`, so it never waits in the queue and a retry mails the same one. */
export const mailResetCodeJob = defineJob(
  'mail_reset_code',
  // A job that release 1.0.0 queued has no `requestId`.
  v.object({ userId: uuidString, requestId: v.optional(uuidString) }),
  async ({ userId, requestId = randomUUID() }, context) => {
    const user = await findUser(context.db, 'id', userId);
    if (!user?.email) return;
    const { id, code, isValid } = await storeResetCode(
      context,
      userId,
      `${requestId} ${user.email}`,
    );
    if (!isValid) return;
    const { subject, before, after } = WORDS[user.language];
    await context.mailer
      .send({ to: user.email, subject, text: [before, code, after].join('\n\n') })
      .then(() => revokeEarlierCodes(context.db, userId, id), ignoreMissingMailbox);
  },
  'accounts',
);
