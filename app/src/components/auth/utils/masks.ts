import { extractDigits, SMS_CODE_LENGTH } from '@folego/core';
import { buildMask } from '../../../utils/buildMask';

export const SMS_CODE_MASK = buildMask('#'.repeat(SMS_CODE_LENGTH));

/** Returns a phone mask with room for the country code and the trunk zero that `text` has. */
export function selectPhoneMask(text = '') {
  const digits = extractDigits(text);
  // 55 is also an area code, so without "+" only the length identifies the country code.
  const hasCountryCode = text.includes('+') || /^55\d{10}/.test(digits);
  const hasTrunkZero = digits[hasCountryCode ? 2 : 0] === '0';
  const countryPattern = hasCountryCode ? '+## ' : '';
  const areaPattern = hasTrunkZero ? '(###)' : '(##)';
  return buildMask(`${countryPattern}${areaPattern} #####-####`);
}
