import type { Holding } from '../land/model';
import type { UserSession } from '../session';
import type { Language } from '../text';
import type { ChangeRequest, Verdict } from './protocol';

export const FUNCTIONS_REGION = 'europe-west1';

export type RequestRef = Pick<ChangeRequest, 'localId' | 'holdingId' | 'changeId'>;

/** What Firestore holds after a pull, so that the phone reads only what it lacks. */
export type Pulled = Readonly<{
  landVersion: string;
  actionTypesVersion: string;
  sequence: number;
  /** The registry has more changes than one call takes. */
  hasMore: boolean;
}>;

/** A stretch of a holding's feed: the copies numbered above `after`, up to `through`. */
export type FeedSpan = Readonly<{ holdingId: string; after: number; through: number }>;

export type Forwarded = Readonly<{
  verdicts: readonly Verdict[];
  /** The verdicts carry every copy in these spans, so the phone need not download them again. */
  spans: readonly FeedSpan[];
}>;

/** The callable functions, by name. */
export type Calls = {
  /** The server knows the issuer and client, so the phone needs no identity settings. */
  beginSignIn: {
    input: {
      redirectUri: string;
      state: string;
      nonce: string;
      codeChallenge: string;
      language: Language;
    };
    output: { authorizationUrl: string };
  };
  completeSignIn: {
    /** `returnUrl` is the whole link that the browser came back with. */
    input: { returnUrl: string; state: string; nonce: string; codeVerifier: string };
    output: { customToken: string; session: UserSession };
  };
  /** The complete list or an error, never a part. */
  pullHoldings: { input: Record<string, never>; output: { holdings: Holding[] } };
  /** Brings the holding's land, the action types and the changed actions into Firestore. */
  pullHolding: { input: { holdingId: string }; output: Pulled };
  forwardRequests: { input: { requests: readonly RequestRef[] }; output: Forwarded };
};

/**
 * Sent in an error's `details`. A status code alone proves nothing: a bad network can make a
 * callable fail as `unauthenticated`.
 */
export type CallFailure = Readonly<{
  cause: 'session_ended' | 'no_access' | 'bad_request' | 'identity_refused' | 'unavailable';
}>;
