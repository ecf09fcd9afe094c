import type { Language, UserSession } from '@xeira/domain';

import type { Observable } from '../lib/observable';

type SignInFailure = 'cancelled' | 'offline' | 'failed';

export type AccountState = Readonly<{
  /** Undefined while the stored one is being read. */
  session: UserSession | null | undefined;
  attempt: 'none' | 'busy' | SignInFailure;
}>;

export type Account = Readonly<{
  /** A state, not a result, because a sign-in can end after the app has been restarted. */
  state: Observable<AccountState>;
  signIn: (language: Language) => Promise<void>;
  signOut: () => Promise<void>;
}>;
