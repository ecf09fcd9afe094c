import type { CallFailure } from '@xeira/domain';

/** A failure that the phone is told about. Its message is logged, so it holds no user data. */
export class CallError extends Error {
  constructor(
    readonly failure: CallFailure['cause'],
    message: string
  ) {
    super(message);
    this.name = 'CallError';
  }
}
