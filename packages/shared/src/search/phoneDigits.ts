const MIN_DIGIT_COUNT = 3;
const DIGITS_AND_PUNCTUATION = /^(tel)?[ -@[-`{-~ー]+$/;

/** Returns only the digits of `phone`, with +81 replaced by the trunk prefix 0. */
export function toNationalDigits(phone: string): string {
  return phone
    .normalize('NFKC')
    .replace(/[^\d+\0]/g, '')
    .replace(/\+810?/g, '0')
    .replace(/\+/g, '');
}

/** Returns the digit strings to search for; empty if `looseQuery` is not part of a phone number. */
export function parsePhoneQuery(looseQuery: string): string[] {
  if (!DIGITS_AND_PUNCTUATION.test(looseQuery)) return [];
  const digits = toNationalDigits(looseQuery);
  if (digits.length < MIN_DIGIT_COUNT) return [];
  // With five or more digits, a leading 81 may be the country code without its plus sign.
  return /^81\d{3}/.test(digits)
    ? [digits, toNationalDigits(`+${digits}`)]
    : [digits];
}
