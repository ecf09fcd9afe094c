import type { Role } from '@xeira/domain';

import type { Farm } from '../registry/desk';
import { generateLand } from './land';
import { createRandom } from './random';
import { generateSeason } from './season';
import type { Trade } from './trades';

type FarmPlan = Readonly<{
  id: string;
  name: string;
  municipality: string;
  trade: Trade;
  enclosures: number;
  actions: number;
  role?: Role;
  seed?: string;
}>;

export function generateFarm(plan: FarmPlan): Farm {
  const { id, name, municipality, trade, role = 'holder', seed = id } = plan;
  const random = createRandom(seed);
  const registryCode = `ES${trade.province}${random.whole(1e9, 1e10 - 1)}`;
  const land = generateLand(random, id, trade, plan.enclosures);
  return {
    holding: { id, registryCode, name, municipality, role },
    land,
    actions: generateSeason(random, trade, land, plan.actions),
  };
}
