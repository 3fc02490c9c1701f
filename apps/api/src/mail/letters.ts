import { CODE_LIMITS, type Locale } from '@tsuyanote/shared';

import type { Letter } from './mailer.ts';

const minutes = CODE_LIMITS.lifetimeMinutes;

export function signUpLetter(locale: Locale, code: string): Letter {
  return {
    ja: {
      subject: '【ツヤノート】確認コード',
      text: `確認コード: ${code}\n\n${minutes}分以内にアプリに入力してください。\nお心当たりがない場合は、このメールを破棄してください。\n`,
    },
    en: {
      subject: 'Your Tsuyanote code',
      text: `Your code: ${code}\n\nEnter it in the app within ${minutes} minutes.\nIf you didn't ask for it, ignore this message.\n`,
    },
  }[locale];
}
