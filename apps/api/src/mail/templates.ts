import { CODE_LIMITS, type Locale } from '@tsuyanote/shared';

import type { CodePurpose } from '../database/account.tables.ts';
import type { MailMessage } from './mailer.ts';

const CODE_SUBJECTS: Record<CodePurpose, Record<Locale, string>> = {
  signup: { ja: '【ツヤノート】確認コード', en: 'Your Tsuyanote code' },
  reset: {
    ja: '【ツヤノート】パスワード再設定の確認コード',
    en: 'Reset your Tsuyanote password',
  },
};

const FOOTERS: Record<Locale, string> = {
  ja: 'お心当たりがない場合は、このメールを破棄してください。\n',
  en: "If you didn't ask for this, ignore this message.\n",
};

export function buildCodeMessage(
  purpose: CodePurpose,
  locale: Locale,
  code: string,
): MailMessage {
  const minutes = CODE_LIMITS.lifetimeMinutes;
  const body = {
    ja: `確認コード: ${code}\n\n${minutes}分以内にアプリに入力してください。`,
    en: `Your code: ${code}\n\nEnter it in the app within ${minutes} minutes.`,
  }[locale];
  return {
    subject: CODE_SUBJECTS[purpose][locale],
    text: `${body}\n${FOOTERS[locale]}`,
  };
}

export const ACCOUNT_EXISTS_MESSAGES: Record<Locale, MailMessage> = {
  ja: {
    subject: '【ツヤノート】このメールアドレスは登録済みです',
    text: `このメールアドレスのアカウントはすでにあります。アプリからログインしてください。\nパスワードは「パスワードをお忘れの方」から再設定できます。\n${FOOTERS.ja}`,
  },
  en: {
    subject: 'You already have a Tsuyanote account',
    text: `This address already has an account. Sign in from the app, or tap "Forgot your password?".\n${FOOTERS.en}`,
  },
};

/** Bilingual, because an unknown address has no stored locale. */
export const NO_ACCOUNT_MESSAGE: MailMessage = {
  subject: '【ツヤノート】アカウントが見つかりません / No Tsuyanote account',
  text: `このメールアドレスのアカウントはありません。アプリの「アカウントを作成」から登録できます。\n${FOOTERS.ja}\nThis address has no account. Tap "Create an account" in the app.\n${FOOTERS.en}`,
};
