import { extractDigits, getBoletoKind } from '@folego/core';
import { formatWithMask, type MaskArray } from 'react-native-mask-input';
import { buildMask } from './buildMask';

const LINE_PATTERNS = {
  bank: '#####.##### #####.###### #####.###### # ##############',
  utility: '############ ############ ############ ############',
};

/** The mask has room for surplus digits, so that an overlong line is reported and not cut. */
export function selectBoletoMask(text = ''): MaskArray {
  const digits = extractDigits(text);
  const pattern = LINE_PATTERNS[getBoletoKind(digits)];
  return buildMask(pattern + '#'.repeat(digits.length));
}

export function formatBoletoLine(line: string): string {
  return formatWithMask({ text: line, mask: selectBoletoMask }).masked;
}
