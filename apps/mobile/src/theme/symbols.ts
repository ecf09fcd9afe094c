import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ActionStatus, Concern, ElementKind, SyncState } from '@xeira/domain';

import type { Tone } from './palettes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export type Sign = Readonly<{ icon: IconName; tone: Tone }>;

const TYPE_ICONS: Readonly<Record<string, IconName>> = {
  analysis: 'flask-outline',
  grazing: 'cow',
  pruning: 'content-cut',
  irrigation: 'sprinkler-variant',
  fertilisation: 'sack',
  cover: 'grass',
  plant_health: 'bug-outline',
  tillage: 'tractor',
  phenology: 'flower-outline',
  sowing: 'sprout-outline',
  spreading: 'tanker-truck',
  mowing: 'mower',
  harvest: 'fruit-grapes-outline',
  treated_seed: 'seed-outline',
  sale: 'storefront-outline',
  treatment: 'spray-bottle',
};

export function typeIcon(typeCode: string): IconName {
  return TYPE_ICONS[typeCode] ?? 'clipboard-text-outline';
}

export const ELEMENT_ICONS: Record<ElementKind, IconName> = {
  enclosure: 'texture-box',
  cadastral: 'grid-large',
  crop: 'leaf',
  unit: 'select-group',
};

export const STATUS_SIGNS: Record<ActionStatus, Sign> = {
  draft: { icon: 'pencil', tone: 'info' },
  pending_validation: { icon: 'timer-sand', tone: 'warning' },
  finalised: { icon: 'check-bold', tone: 'accent' },
};

export const SYNC_SIGNS: Record<SyncState, Sign> = {
  local: { icon: 'cellphone', tone: 'warning' },
  queued: { icon: 'cloud-upload-outline', tone: 'warning' },
  synced: { icon: 'cloud-check-outline', tone: 'accent' },
  error: { icon: 'cloud-alert-outline', tone: 'danger' },
};

export const CONCERN_SIGNS: Record<Concern, Sign> = {
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
  conflict: { icon: 'call-split', tone: 'warning' },
  due: { icon: 'calendar-clock', tone: 'warning' },
};
