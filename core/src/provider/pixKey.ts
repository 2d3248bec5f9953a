import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import type { z } from 'zod';
import { createNormalizingSchema } from '../api/fields';
import { normalizePhone } from '../identifiers';

export type PixKey = NonNullable<ReturnType<typeof getPixKeyInfo>>;

/** One mobile number in 100 has the check digits of a CPF, so `text` can mean two keys. */
function listPixKeyCandidates(text: string): PixKey[] | null {
  const key = getPixKeyInfo(text);
  if (!key) return null;
  const phone =
    key.type === 'cpf' && !text.includes('.') ? normalizePhone(text) : null;
  return phone ? [key, { type: 'phone', value: phone }] : [key];
}

export const pixKeyCandidatesSchema = createNormalizingSchema(
  listPixKeyCandidates,
  'must be a CPF, CNPJ, e-mail address, mobile number or random Pix key'
);

/** Of two candidates, accepts only the employee's own: a guess could pay another person. */
export function selectPixKey(
  candidates: PixKey[],
  employee: { cpf: string; phone?: string | null },
  context: z.RefinementCtx
): PixKey | undefined {
  if (candidates.length === 1) return candidates[0];
  const ownKey = candidates.find(
    ({ value }) => value === employee.cpf || value === employee.phone
  );
  if (!ownKey) {
    context.addIssue({
      code: 'custom',
      path: ['pixKey'],
      message:
        'is both a CPF and a mobile number; write a CPF with its dots, or a number with +55',
    });
  }
  return ownKey;
}
