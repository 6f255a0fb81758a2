import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { emailSchema } from '../contract/account';

/** An address as it is hashed, or null if it is not one. */
export function normaliseEmail(text: string): string | null {
  return emailSchema.safeParse(text).data ?? null;
}

/** A number as it is hashed (E.164), or null. `region`, such as "GB", places numbers with no +. */
export function normalisePhone(text: string, region?: string | null): string | null {
  const code = region?.toUpperCase() ?? '';
  // Address books wrap numbers in invisible direction marks.
  const digits = text.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
  const number = parsePhoneNumberFromString(digits, isSupportedCountry(code) ? code : undefined);
  return number?.isPossible() ? number.number : null;
}
