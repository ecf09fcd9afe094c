/** What the phone refuses to save and the server refuses to take. */
export const LIMITS = {
  elementsPerAction: 1000,
  notesLength: 1000,
  textLength: 200,
  labelLength: 60,
  productLines: 8,
  /** Of an action's content as JSON. The limits above keep it well under this. */
  contentLength: 200_000,
  operationsPerCall: 500,
} as const;
