import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/mobile';

export type PhoneReading = { phone: string } | { problem: 'phone_invalid' | 'country_not_served' };

/** libphonenumber accepts retired prefixes and seven digits after 010, and refuses some blocks of 010. */
const KOREAN_MOBILE = /^\+8210\d{8}$/;

/**
 * Reads a mobile number as people type or paste it, and gives it in E.164.
 * A number without a country code belongs to the first of `countries`.
 */
export function readPhone(typed: string, countries: readonly string[]): PhoneReading {
  const plain = typed.normalize('NFKC').replace(/[\p{Cf}\s]/gu, '');
  const number = parsePhoneNumberFromString(plain.replace(/^\((\+\d+)\)/, '$1'), {
    defaultCountry: countries[0] as CountryCode,
    extract: false,
  });
  const isMobile = number?.country === 'KR' ? KOREAN_MOBILE.test(number.number) : number?.isValid();
  if (!isMobile || !number?.country || number.ext) return { problem: 'phone_invalid' };
  return countries.includes(number.country) ? { phone: number.number } : { problem: 'country_not_served' };
}
