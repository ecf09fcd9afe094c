import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { type FormStart, type OpenedForm, openForm } from '../application/form/openForm';
import { useHolding } from './HoldingProvider';
import { useUser } from './UserProvider';

/** Read once, and never from a cache: from then on the form's state is the screen's own. */
export function useStartingForm(start: FormStart): OpenedForm | null | undefined {
  const { workspace } = useUser();
  const open = useHolding();
  return useQuery({
    queryKey: [open.holding.id, 'startingForm', useId()],
    queryFn: () => openForm(workspace, open.holding.id, open, start),
    throwOnError: true,
    gcTime: 0,
  }).data;
}
