import { elementKey, type ElementRef, isInHolding, refOf } from '@xeira/domain';
import { differenceBy, unionBy } from 'es-toolkit';

import { useHolding } from '../../hooks/HoldingProvider';
import { formatArea } from '../../i18n/land';
import { joinParts, useWording } from '../../i18n/wording';
import { useForm } from './FormProvider';

type LandChoice = Readonly<{
  refs: readonly ElementRef[];
  /** The running count and area. */
  tally: string;
  includes: (refs: readonly ElementRef[]) => boolean;
  /** Adds them, or takes them away if all are already chosen. */
  toggle: (refs: readonly ElementRef[]) => void;
  replace: (refs: readonly ElementRef[]) => void;
}>;

/** Any change also drops the elements that have left the holding, which no list offers any more. */
export function useLandChoice(): LandChoice {
  const { t } = useWording();
  const { land } = useHolding();
  const { form, change } = useForm();
  const refs = form.elementRefs;
  const keys = new Set(refs.map(elementKey));

  const usable = (some: readonly ElementRef[]): ElementRef[] =>
    some.filter((ref) => isInHolding(land, ref));
  const replace: LandChoice['replace'] = (next) => change({ elementRefs: usable(next).map(refOf) });
  const includes: LandChoice['includes'] = (some) =>
    usable(some).length > 0 && usable(some).every((ref) => keys.has(elementKey(ref)));

  return {
    refs,
    tally:
      refs.length > 0
        ? joinParts(t('land.chosen', { count: refs.length }), formatArea(land.areaM2(refs)))
        : t('land.none'),
    includes,
    replace,
    toggle: (some) =>
      replace(
        includes(some) ? differenceBy(refs, some, elementKey) : unionBy(refs, some, elementKey)
      ),
  };
}
