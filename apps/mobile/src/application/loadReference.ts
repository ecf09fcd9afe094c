import { type ActionType, indexLand, type LandIndex } from '@xeira/domain';

import type { Database } from '../db/database';
import { readFact } from '../db/repositories/facts';
import { readLand, readReferenceVersions } from '../db/repositories/reference';

export type Reference = Readonly<{ land: LandIndex; types: readonly ActionType[] }>;

/** Undefined for a type that the registry has dropped from its catalogue. */
export function typeOf({ types }: Reference, code: string | null): ActionType | undefined {
  return types.find((type) => type.code === code);
}

/** Null until the holding has been downloaded. */
export type LoadReference = (holdingId: string) => Promise<Reference | null>;

/** Keeps the holding last asked for in memory, for as long as its versions stand. */
export function createReferenceLoader(database: Database): LoadReference {
  let kept: { key: string; reference: Reference | null } | undefined;

  return (holdingId) =>
    database.read(async (sql) => {
      const key = JSON.stringify([holdingId, await readReferenceVersions(sql, holdingId)]);
      if (kept?.key !== key) {
        const land = await readLand(sql, holdingId);
        const types = await readFact(sql, 'actionTypes');
        kept = { key, reference: land && types && { land: indexLand(land), types } };
      }
      return kept.reference;
    });
}
