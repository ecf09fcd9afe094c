/** What the functions and the stand-ins agree on. None of it opens anything real. */
export const DEV_CREDENTIALS = {
  clientId: 'xeira',
  clientSecret: 'dev-client-secret',
  nationalIdClaim: 'nif',
  registryApiKey: 'dev-registry-key',
  uidKey: 'dev-uid-key',
} as const;
