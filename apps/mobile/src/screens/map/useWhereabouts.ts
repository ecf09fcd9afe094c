import { useIsFocused } from '@react-navigation/native';
import { around, type Bounds } from '@xeira/domain';
import { useRef, useState } from 'react';

import { useToast } from '../../components/Toast';
import { useFixes } from '../../hooks/location';
import { useWording } from '../../i18n/wording';
import { isFresh } from '../../map/fixes';
import type { Fix } from '../../services/location';
import { useServices } from '../../services/services';

type Whereabouts = Readonly<{
  /** To draw. It lives only in memory. */
  latest: Fix | null;
  /** To choose land by: null once it has gone stale. */
  fresh: () => Fix | null;
  centre: () => void;
}>;

const SURROUNDINGS_M = 80;

export function useWhereabouts(zoomTo: (bounds: Bounds) => void): Whereabouts {
  const { system } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const [latest, setLatest] = useState<Fix | null>(null);
  const isCentringDue = useRef(false);

  const fresh = (): Fix | null => (latest && isFresh(latest, system.now()) ? latest : null);
  const show = (fix: Fix): void =>
    zoomTo(around(fix, Math.max(SURROUNDINGS_M, fix.accuracyM ?? 0)));

  useFixes(useIsFocused(), (fix) => {
    setLatest(fix);
    if (isCentringDue.current) show(fix);
    isCentringDue.current = false;
  });

  return {
    latest,
    fresh,
    centre() {
      const fix = fresh();
      isCentringDue.current = fix === null;
      if (fix) show(fix);
      else toast(t('point.searching'));
    },
  };
}
