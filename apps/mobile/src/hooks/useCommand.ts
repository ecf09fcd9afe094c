import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useToast } from '../components/Toast';
import { useWording } from '../i18n/wording';
import { CloudError } from '../services/cloud';
import { useServices } from '../services/services';
import { outcomeOf } from '../sync/run';

export type Command<Input> = Readonly<{
  run: (input: Input) => void;
  isBusy: boolean;
  input: Input | undefined;
}>;

/** Something the user sets going. It runs once however often it is tapped, and a failure is shown. */
export function useCommand<Input = void>(work: (input: Input) => Promise<unknown>): Command<Input> {
  const { system } = useServices();
  const { t } = useWording();
  const toast = useToast();
  // Two taps can come before the next render.
  const isRunning = useRef(false);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: work,
    onError(error) {
      if (error instanceof CloudError) return toast(t(`sync.outcome.${outcomeOf(error)}`));
      system.reportError(error);
      toast(t('common.failed'));
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  function run(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }

  return { run, isBusy: isPending, input: isPending ? variables : undefined };
}
