import type { Registry } from '../registry/registry';
import type { UserStore } from '../store/userStore';

/** A signed-in user with a live session, and what the server may reach on their behalf. */
export type Caller = Readonly<{
  citizenId: string;
  store: UserStore;
  registry: Registry;
  now: Date;
}>;
