import { useSyncExternalStore } from 'react';

import type { Observable } from '../lib/observable';

/** Renders again only when the selected part changes. */
export function useObservable<Value, Part>(
  observable: Observable<Value>,
  select: (value: Value) => Part
): Part {
  return useSyncExternalStore(observable.subscribe, () => select(observable.get()));
}
