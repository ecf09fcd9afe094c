import { type Day, isDay, isTimeOfDay, oneYearBefore } from '../calendar';
import { isInHolding, type LandIndex, toHectares, toSquareMetres } from '../land/landIndex';
import { type ActionType, FIELD, type FieldDef } from './actionType';
import type { ActionContent, Fault, FieldValue, Problem } from './model';
import { slotsOf } from './productLines';

export type FinaliseContext = Readonly<{ type: ActionType; land: LandIndex; today: Day }>;

type Surroundings = Readonly<{ date: Day; areaM2: number | null }>;

/** Everything that blocks Finalise. The phone and the server both ask here. */
export function finaliseProblems(content: ActionContent, context: FinaliseContext): Problem[] {
  const { date, elementRefs, values } = content;
  const landFault = elementsFault(content, context.land);
  const surroundings = { date, areaM2: landFault ? null : context.land.areaM2(elementRefs) };
  return [
    ...problemAt('date', dateFault(date, context.today)),
    ...problemAt('elementRefs', landFault),
    ...slotsOf(context.type, values).flatMap(({ field, key }) =>
      problemAt(`values.${key}`, valueFault(field, values[key], surroundings))
    ),
  ];
}

/** `0` and `false` are answers. */
function isFilled(value: FieldValue | undefined): value is FieldValue {
  return typeof value === 'string' ? value.trim() !== '' : value !== undefined;
}

function problemAt(path: Problem['path'], fault: Fault | null): Problem[] {
  return fault ? [{ ...fault, path }] : [];
}

function dateFault(date: Day, today: Day): Fault | null {
  if (!isDay(date)) return { code: 'invalid' };
  if (date > today) return { code: 'future_date' };
  return date < oneYearBefore(today) ? { code: 'too_old' } : null;
}

function elementsFault({ elementRefs }: ActionContent, land: LandIndex): Fault | null {
  if (elementRefs.length === 0) return { code: 'no_element' };
  const allInHolding = elementRefs.every((ref) => isInHolding(land, ref));
  return allInHolding ? null : { code: 'element_not_in_holding' };
}

function valueFault(
  field: FieldDef,
  value: FieldValue | undefined,
  { date, areaM2 }: Surroundings
): Fault | null {
  if (!isFilled(value)) return field.required ? { code: 'required' } : null;
  switch (field.kind) {
    case 'number':
      if (typeof value !== 'number' || !Number.isFinite(value)) return { code: 'invalid' };
      return boundsFault(field, value) ?? areaFault(field, value, areaM2);
    case 'date':
      if (typeof value !== 'string' || !isDay(value)) return { code: 'invalid' };
      return field.key === FIELD.endDate && value < date ? { code: 'before_action_date' } : null;
    case 'text':
      if (typeof value !== 'string') return { code: 'invalid' };
      return field.key === FIELD.startTime && !isTimeOfDay(value) ? { code: 'not_a_time' } : null;
    case 'select':
      return field.options?.some((option) => option.value === value) ? null : { code: 'invalid' };
    case 'bool':
      return typeof value === 'boolean' ? null : { code: 'invalid' };
  }
}

function boundsFault({ min, exclusiveMin, max, whole }: FieldDef, value: number): Fault | null {
  if (exclusiveMin !== undefined && value <= exclusiveMin) {
    return { code: 'not_above', limit: exclusiveMin };
  }
  if (min !== undefined && value < min) return { code: 'below_min', limit: min };
  if (max !== undefined && value > max) return { code: 'above_max', limit: max };
  return whole && !Number.isInteger(value) ? { code: 'not_whole' } : null;
}

function areaFault(field: FieldDef, hectares: number, areaM2: number | null): Fault | null {
  if (field.key !== FIELD.treatedArea || areaM2 === null) return null;
  return toSquareMetres(hectares) > areaM2
    ? { code: 'above_area', limit: toHectares(areaM2) }
    : null;
}
