import type { Labelled } from '../text';

type FieldOption = Labelled & Readonly<{ value: string }>;

export type FieldDef = Labelled &
  Readonly<{
    key: string;
    kind: 'text' | 'number' | 'date' | 'select' | 'bool';
    /** Blocks Finalise when empty. */
    required: boolean;
    /** Wanted by the law: mentioned when empty, and never blocks. */
    expected?: boolean;
    unit?: string;
    min?: number;
    exclusiveMin?: number;
    max?: number;
    whole?: boolean;
    options?: readonly FieldOption[];
    /** Part of a product line, which a tank mix has several of. */
    repeats?: boolean;
    /** Starts with its value from the last action of this type. */
    carriesOver?: boolean;
    /** Comes along when a product or mix used before is chosen again. */
    followsProduct?: boolean;
    /** True of one occasion only, so a duplicate leaves it out. */
    observed?: boolean;
  }>;

export type ActionType = Labelled & Readonly<{ code: string; fields: readonly FieldDef[] }>;

export type ActionTypeCatalogue = Readonly<{ version: string; types: readonly ActionType[] }>;

/** Field keys that mean the same in whichever type has them. */
export const FIELD = {
  area: 'areaHa',
  treatedArea: 'treatedAreaHa',
  crop: 'crop',
  product: 'product',
  dose: 'dose',
  doseUnit: 'doseUnit',
  safetyDays: 'safetyDays',
  sprayVolume: 'sprayVolume',
  startTime: 'startTime',
  endDate: 'endDate',
} as const;
