export type RegistrySettings = Readonly<{ url: string; apiKey: string; timeoutMs?: number }>;

export type RegistryRequest = Readonly<{
  /** Below the contract's `/v1/`. */
  path: string;
  query?: Readonly<Record<string, string | null>>;
  knownVersion?: string | null;
  /** Makes the request a POST. */
  body?: object;
}>;

/** The body is undefined if it was not whole JSON. */
export type RegistryReply = Readonly<{ status: number; body?: unknown }>;

export type Exchange = (request: RegistryRequest) => Promise<RegistryReply>;

const NO_ANSWER: RegistryReply = { status: 504 };

export function createExchange({ url, apiKey, timeoutMs = 20_000 }: RegistrySettings): Exchange {
  return async ({ path, query = {}, knownVersion, body }) => {
    const address = new URL(`${url.replace(/\/$/, '')}/v1/${path}`);
    for (const [name, value] of Object.entries(query)) {
      if (value !== null) address.searchParams.set(name, value);
    }
    try {
      const response = await fetch(address, {
        method: body ? 'POST' : 'GET',
        headers: {
          authorization: `Bearer ${apiKey}`,
          ...(body && { 'content-type': 'application/json' }),
          ...(knownVersion && { 'if-none-match': `"${knownVersion}"` }),
        },
        body: body && JSON.stringify(body),
        // A redirect could carry a national ID or a record to another host.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { status: response.status, body: await response.json().catch(() => undefined) };
    } catch {
      return NO_ANSWER;
    }
  };
}
