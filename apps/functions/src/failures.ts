import type { CallFailure } from '@xeira/domain';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { CallError } from './callError';

const CODES: Record<CallFailure['cause'], FunctionsErrorCode> = {
  session_ended: 'unauthenticated',
  identity_refused: 'unauthenticated',
  no_access: 'permission-denied',
  bad_request: 'invalid-argument',
  unavailable: 'unavailable',
};

/** Logs a failure without any user data, and words it for the phone. */
export function reportFailure(call: string, error: unknown): HttpsError {
  if (error instanceof CallError) {
    logger.warn(error.message, { call, failure: error.failure });
    return failure(error.failure, error.message);
  }
  // A foreign error's message may quote a record or a token. Where it was thrown does not.
  const { name, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  logger.error('Unexpected failure', { call, name, frames });
  return failure('unavailable', 'The server could not finish the call.');
}

function failure(cause: CallFailure['cause'], message: string): HttpsError {
  return new HttpsError(CODES[cause], message, { cause } satisfies CallFailure);
}
