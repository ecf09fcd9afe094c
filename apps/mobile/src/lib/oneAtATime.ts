import { Mutex } from 'es-toolkit';

/** Returns a gate through which pieces of work pass in turn. */
export function oneAtATime(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  const mutex = new Mutex();
  return async (work) => {
    await mutex.acquire();
    try {
      return await work();
    } finally {
      mutex.release();
    }
  };
}
