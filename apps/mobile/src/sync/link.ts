import type { UserPaths } from '@xeira/domain';

import type { Database } from '../db/database';
import type { Cloud } from '../services/cloud';
import type { System } from '../services/system';
import type { Queue } from './queue';

/** The two ends that a sync joins, for one user. */
export type Link = Readonly<{
  database: Database;
  queue: Queue;
  cloud: Cloud;
  paths: UserPaths;
  system: System;
}>;
