import type { ActionContent, ActionType, ElementRef, FieldDef, FieldValues } from '@xeira/domain';
import { foldText, linesInUse, lineValues, productNames, slotsOf } from '@xeira/domain';
import { pick, uniqBy } from 'es-toolkit';

export type FormMemory = Readonly<{
  /** Products and whole mixes used before, each as it was used last. */
  mixes: readonly FieldValues[];
  /** The single products in those mixes, under the first line's keys. */
  products: readonly FieldValues[];
  carried: FieldValues;
  lastLand: readonly ElementRef[];
}>;

const MOST_OFFERED = 12;

/** What the form can offer, from earlier actions of its type, given newest first. */
export function recall(type: ActionType, earlier: readonly ActionContent[]): FormMemory {
  const valuesWhere = (values: FieldValues, test: (field: FieldDef) => unknown): FieldValues =>
    pick(
      values,
      slotsOf(type, values)
        .filter(({ field }) => test(field))
        .map(({ key }) => key)
    );

  const mixes = distinct(earlier.map(({ values }) => values))
    .map((values) => valuesWhere(values, (field) => field.followsProduct))
    .filter((mix) => mixName(mix) !== '');
  return {
    mixes,
    products: distinct(
      mixes.flatMap((mix) => linesInUse(type, mix).map((line) => lineValues(type, mix, line)))
    ),
    carried: valuesWhere(earlier[0]?.values ?? {}, (field) => field.carriesOver),
    lastLand: earlier.find(({ elementRefs }) => elementRefs.length > 0)?.elementRefs ?? [],
  };
}

export function mixName(values: FieldValues): string {
  return productNames(values).join(' + ');
}

function distinct(mixes: readonly FieldValues[]): FieldValues[] {
  const named = mixes.filter((mix) => mixName(mix) !== '');
  return uniqBy(named, (mix) => foldText(mixName(mix))).slice(0, MOST_OFFERED);
}
