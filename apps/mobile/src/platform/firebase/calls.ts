import type { CallFailure, Calls } from '@xeira/domain';
import { type Functions, httpsCallable } from 'firebase/functions';

import { CloudError, type CloudFailure } from '../../services/cloud';

const CALL_DEADLINE_MS = 60_000;

const FAILURE_BY_CAUSE: Record<CallFailure['cause'], CloudFailure> = {
  session_ended: 'session_ended',
  no_access: 'denied',
  identity_refused: 'denied',
  bad_request: 'unavailable',
  unavailable: 'unavailable',
};

const FAILURE_BY_CODE: Readonly<Record<string, CloudFailure>> = {
  'permission-denied': 'denied',
  'resource-exhausted': 'unavailable',
  'failed-precondition': 'unavailable',
  'functions/unavailable': 'unavailable',
  'functions/resource-exhausted': 'unavailable',
  'auth/user-token-expired': 'session_ended',
  'auth/user-disabled': 'session_ended',
  'auth/invalid-user-token': 'session_ended',
  'auth/invalid-refresh-token': 'session_ended',
};

/** Only what the server said in so many words counts. All else may be a bad network. */
export function toCloudError(error: unknown): CloudError {
  if (error instanceof CloudError) return error;
  const { code = '', details } = error as { code?: string; details?: Partial<CallFailure> };
  const failure = (details?.cause && FAILURE_BY_CAUSE[details.cause]) ?? FAILURE_BY_CODE[code];
  return new CloudError(failure ?? 'unreachable', { cause: error });
}

export async function callFunction<Name extends keyof Calls>(
  functions: Functions,
  name: Name,
  input: Calls[Name]['input']
): Promise<Calls[Name]['output']> {
  const callable = httpsCallable<typeof input, Calls[Name]['output']>(functions, name, {
    timeout: CALL_DEADLINE_MS,
  });
  try {
    return (await callable(input)).data;
  } catch (error) {
    throw toCloudError(error);
  }
}
