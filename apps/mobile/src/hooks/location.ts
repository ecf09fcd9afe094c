import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { isFresh } from '../map/fixes';
import type { Fix, LocationAccess } from '../services/location';
import { useServices } from '../services/services';
import { useForeground } from './useForeground';

/** Asks the first time, and looks again when the user comes back from the system's settings. */
export function useLocationAccess(): LocationAccess | undefined {
  const { location } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['locationAccess'],
    queryFn: location.access,
    staleTime: 0,
  });
  useForeground(() => void refetch({ cancelRefetch: false }));
  return data;
}

export function givesFixes(access: LocationAccess | undefined): boolean {
  return access === 'granted' || access === 'approximate';
}

/** Reports fresh fixes while wanted. A phone's first answer is often an old one. */
export function useFixes(isWanted: boolean, onFix: (fix: Fix) => void): void {
  const { location, system } = useServices();
  const isWatching = givesFixes(useLocationAccess()) && isWanted;
  const report = useEffectEvent(onFix);

  useEffect(() => {
    if (!isWatching) return;
    return location.watch((fix) => {
      if (isFresh(fix, system.now())) report(fix);
    });
  }, [isWatching, location, system]);
}
