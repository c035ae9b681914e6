import type { Language } from '@tidecall/core/language';
import sharedEn from '@tidecall/core/legal/en';
import sharedZhHans from '@tidecall/core/legal/zh-Hans';
import sharedZhHant from '@tidecall/core/legal/zh-Hant';

const en = {
  ...sharedEn,
  languageName: 'English',
  enterCredentials: 'Enter your login and your password.',
  forgotPassword: 'Forgot your password? Reset it from the sign-in screen of the Tidecall app.',
  phoneCopies:
    'A phone keeps its own copy of your reports. If it is still signed in, open Tidecall on it and erase them. Removing the app erases them too.',
};

/** The app's wording, and the sentences that only the pages need. */
export const WORDING: Record<Language, typeof en> = {
  en,
  'zh-Hant': {
    ...sharedZhHant,
    languageName: '繁體中文',
    enterCredentials: '請輸入登入名稱和密碼。',
    forgotPassword: '忘記密碼？請在海訊應用程式的登入畫面重設。',
    phoneCopies:
      '手機會另存一份你的報告。如手機仍然登入，請開啟海訊清除這些資料；移除應用程式亦可清除。',
  },
  'zh-Hans': {
    ...sharedZhHans,
    languageName: '简体中文',
    enterCredentials: '请输入登录名和密码。',
    forgotPassword: '忘记密码？请在海讯应用的登录界面重置。',
    phoneCopies:
      '手机会另存一份你的报告。如果手机仍处于登录状态，请打开海讯清除这些数据；卸载应用也可以清除。',
  },
};
