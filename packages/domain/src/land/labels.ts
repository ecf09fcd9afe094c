import type { ElementRef } from './model';

/** What the farmer calls a piece of land: one element's own name, or a saved selection. */
export type LandLabel = Readonly<{
  /** A name's id is its element's key, so that two phones name the same thing. */
  id: string;
  kind: 'name' | 'group';
  name: string;
  elementRefs: readonly ElementRef[];
}>;
