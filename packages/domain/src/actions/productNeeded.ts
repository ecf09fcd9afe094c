import { FIELD } from './actionType';
import type { FieldValues } from './model';
import { keyOnLine, LINE_NUMBERS } from './productLines';

type DoseUnit = Readonly<{ unit: string; per: 'hectare' | 'litreOfSpray'; factor: number }>;

const DOSE_UNITS: Readonly<Record<string, DoseUnit>> = {
  l_ha: { unit: 'l', per: 'hectare', factor: 1 },
  kg_ha: { unit: 'kg', per: 'hectare', factor: 1 },
  g_ha: { unit: 'kg', per: 'hectare', factor: 1e-3 },
  t_ha: { unit: 't', per: 'hectare', factor: 1 },
  m3_ha: { unit: 'm³', per: 'hectare', factor: 1 },
  ml_hl: { unit: 'l', per: 'litreOfSpray', factor: 1e-5 },
  g_hl: { unit: 'kg', per: 'litreOfSpray', factor: 1e-5 },
  percent: { unit: 'l · kg', per: 'litreOfSpray', factor: 1e-2 },
};

export type ProductNeeded =
  | Readonly<{ kind: 'amount'; amount: number; unit: string }>
  | Readonly<{ kind: 'needs_spray_volume' }>;

/** How much of one line's product the whole area takes. Null until dose, unit and area are known. */
export function productNeeded(values: FieldValues, line: number): ProductNeeded | null {
  const dose = values[keyOnLine(FIELD.dose, line)];
  const hectares = values[FIELD.treatedArea] ?? values[FIELD.area];
  const doseUnit = doseUnitOn(values, line);
  if (typeof dose !== 'number' || typeof hectares !== 'number' || !doseUnit) return null;

  const perHectare = doseUnit.per === 'hectare' ? 1 : values[FIELD.sprayVolume];
  if (typeof perHectare !== 'number') return { kind: 'needs_spray_volume' };
  const amount = dose * doseUnit.factor * perHectare * hectares;
  return { kind: 'amount', amount, unit: doseUnit.unit };
}

/** Whether any dose is a concentration, which says little without the spray volume. */
export function isDosedBySpray(values: FieldValues): boolean {
  return LINE_NUMBERS.some((line) => doseUnitOn(values, line)?.per === 'litreOfSpray');
}

function doseUnitOn(values: FieldValues, line: number): DoseUnit | undefined {
  return DOSE_UNITS[String(values[keyOnLine(FIELD.doseUnit, line)])];
}
