export type NumberReading =
  | Readonly<{ kind: 'number'; value: number }>
  /** `1.500`: one and a half to some, fifteen hundred to others. */
  | Readonly<{ kind: 'ambiguous'; asDecimal: number; asThousands: number }>
  | Readonly<{ kind: 'unreadable' }>;

const AMBIGUOUS = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;

/** Each spelling captures the whole part, then the decimals. */
const SPELLINGS = [
  /^([+-]?\d*)(?:[.,'’´](\d*))?$/, // 1234,5  1234.5  1234'5  ,5
  /^([+-]?[1-9]\d{0,2}(?:\.\d{3})+)(?:[,'’´](\d*))?$/, // 1.234,5
  /^([+-]?[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.5
  /^([+-]?[1-9]\d{0,2}(?:\s\d{3})+)(?:[.,'’´](\d*))?$/, // 1 234,5
];

const MAX_DECIMALS = 20;

/** Reads a number as people type it. A lone comma is always the decimal mark, as it is in Spain. */
export function readNumber(typed: string): NumberReading {
  const text = typed.trim().replace('−', '-');
  if (AMBIGUOUS.test(text)) {
    return {
      kind: 'ambiguous',
      asDecimal: Number(text),
      asThousands: Number(text.replace('.', '')),
    };
  }
  const match = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return { kind: 'unreadable' };
  const [, whole = '', decimals = ''] = match;
  const value = Number(`${whole.replace(/[.,\s]/g, '')}.${decimals}0`);
  return Number.isFinite(value) ? { kind: 'number', value: value || 0 } : { kind: 'unreadable' };
}

/** A decimal comma and no thousands mark, so that `readNumber` and spreadsheets read it back. */
export function formatNumber(value: number, maxDecimals?: number): string {
  const rounded = maxDecimals === undefined ? value : Number(value.toFixed(maxDecimals));
  const [digits = '', exponent] = String(rounded).split('e-');
  if (exponent === undefined) return digits.replace('.', ',');
  const decimals = Number(exponent) + (digits.split('.')[1]?.length ?? 0);
  return rounded.toFixed(Math.min(decimals, MAX_DECIMALS)).replace('.', ',');
}
