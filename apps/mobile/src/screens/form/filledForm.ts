import { type ActionType, finaliseProblems } from '@xeira/domain';
import { useMemo } from 'react';

import { type FormMemory, recall } from '../../application/form/memory';
import { type FormFaults, type FormReading, readForm } from '../../application/form/readForm';
import { useRecentActions } from '../../hooks/actions';
import { useHolding } from '../../hooks/HoldingProvider';
import { useToday } from '../../hooks/useToday';
import { createRequiredContext } from '../../lib/requiredContext';
import { useForm } from './FormProvider';

/** The form, read against its type. */
export type FilledForm = FormReading &
  Readonly<{
    type: ActionType;
    memory: FormMemory;
    /** Unreadable typing, and the Finalise rules once the user has asked for them. */
    flagged: FormFaults;
  }>;

export const [FilledFormContext, useFilledForm] = createRequiredContext<FilledForm>('FilledForm');

/** Null until the earlier actions are read, so that nothing shifts under the user's thumb. */
export function useFormReading(type: ActionType): FilledForm | null {
  const { land } = useHolding();
  const { form, showsProblems } = useForm();
  const today = useToday();
  const earlier = useRecentActions(type.code);
  const memory = useMemo(
    () =>
      earlier &&
      recall(
        type,
        earlier.filter(({ localId }) => localId !== form.localId)
      ),
    [earlier, form.localId, type]
  );
  if (!memory) return null;

  const reading = readForm(form, { type, land, carried: form.basedOn ? {} : memory.carried });
  const problems = showsProblems ? finaliseProblems(reading.content, { type, land, today }) : [];
  const broken: FormFaults = Object.fromEntries(
    problems.map(({ path, ...fault }) => [path, fault])
  );
  return { ...reading, type, memory, flagged: { ...broken, ...reading.faults } };
}
