import {
  type Concern,
  CONCERNS,
  elementKey,
  type ElementRef,
  foldText,
  hasConcern,
  onSameGround,
  searchWords,
} from '@xeira/domain';
import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';

import { typeOf } from '../../application/loadReference';
import type { ActionFilter } from '../../db/types';
import { useGroundKeys, useOpenActions } from '../../hooks/actions';
import { useHolding } from '../../hooks/HoldingProvider';
import { useToday } from '../../hooks/useToday';
import { typeName } from '../../i18n/actions';
import { formatDay } from '../../i18n/dates';
import { elementTitle, type NamedLand } from '../../i18n/land';
import { useWording, type Wording } from '../../i18n/wording';

export type Choices = Pick<ActionFilter, 'status' | 'typeCode' | 'from' | 'to' | 'search'> &
  Readonly<{ concern?: Concern }>;

export const FACETS = ['status', 'type', 'dates', 'land'] as const;

export type Facet = (typeof FACETS)[number];

export type ListFilters = Readonly<{
  choices: Choices;
  choose: (change: Choices) => void;
  reset: () => void;
  filter: ActionFilter;
  /** What is chosen for each facet, in words. */
  facets: Partial<Record<Facet, string>>;
  /** Every filter in use, in words. */
  descriptions: readonly string[];
  concerns: readonly Readonly<{ concern: Concern; count: number }>[];
}>;

export function useListFilters(element: ElementRef | undefined): ListFilters {
  const wording = useWording();
  const { t } = wording;
  const open = useHolding();
  const today = useToday();
  const [choices, setChoices] = useState<Choices>({});
  const { concern, ...plain } = choices;

  const openActions = useOpenActions() ?? [];
  const idsWith = (wanted: Concern): string[] =>
    openActions.filter((action) => hasConcern(action, wanted, today)).map(({ localId }) => localId);
  const groundKeys = useGroundKeys(useMemo(() => compact([element]), [element]));

  const facets = {
    status: plain.status && t(`status.${plain.status}`),
    type: plain.typeCode && typeName(wording, typeOf(open, plain.typeCode)),
    dates: describeDates(wording, plain),
    land: element && elementTitle(wording, open, element),
  };

  return {
    choices,
    choose: (change) => setChoices({ ...choices, ...change }),
    reset: () => setChoices({}),
    filter: {
      ...plain,
      landByWord: landNamedIn(open, plain.search),
      elementKeys: element && groundKeys,
      localIds: concern && idsWith(concern),
    },
    facets,
    descriptions: compact([
      ...Object.values(facets),
      concern && t(`concern.${concern}`),
      plain.search?.trim() && `«${plain.search.trim()}»`,
    ]),
    concerns: CONCERNS.map((each) => ({ concern: each, count: idsWith(each).length })).filter(
      (each) => each.count > 0 || each.concern === concern
    ),
  };
}

function landNamedIn({ land, names }: NamedLand, search = ''): ActionFilter['landByWord'] {
  return searchWords(search).flatMap((word) => {
    const matching = new Map([...names].filter(([, name]) => foldText(name).includes(word)));
    if (matching.size === 0) return [];
    const elements = land.all.filter((element) => matching.has(elementKey(element)));
    return [[word, onSameGround(land, elements).map(elementKey)]];
  });
}

function describeDates({ t, language }: Wording, choices: Choices): string | undefined {
  const [from, to] = [choices.from, choices.to].map((day) => day && formatDay(language, day));
  if (from && to) return `${from} – ${to}`;
  if (from) return `${t('list.from')} ${from}`;
  return to && `${t('list.to')} ${to}`;
}
