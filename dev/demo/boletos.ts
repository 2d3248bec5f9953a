export interface DemoBoleto {
  payee: string;
  amountCents: number;
  line: string;
  /** What a camera reads. */
  barcode: string;
}

/** Synthetic: the check digits are valid, and bank 999 and company 9999 are placeholders. */
export const DEMO_BOLETOS: DemoBoleto[] = [
  {
    payee: 'Água',
    amountCents: 6840,
    line: '826100000007684099992027709201234560789012345037',
    barcode: '82610000000684099992027092012345678901234503',
  },
  {
    payee: 'Curso',
    amountCents: 18000,
    line: '99991234596789012345767890123044819400000018000',
    barcode: '99998194000000180001234567890123456789012304',
  },
  {
    payee: 'Condomínio',
    amountCents: 72000,
    line: '99991234596789012345767890123051419480000072000',
    barcode: '99994194800000720001234567890123456789012305',
  },
];
