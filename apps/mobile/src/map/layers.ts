export const LAYERS = ['enclosure', 'cadastral', 'crop', 'unit', 'actions'] as const;

export type Layer = (typeof LAYERS)[number];

export type ShownLayers = Readonly<Record<Layer, boolean>>;

export const ALL_LAYERS: ShownLayers = {
  enclosure: true,
  cadastral: true,
  crop: true,
  unit: true,
  actions: true,
};

/** How a polygon is drawn. An enclosure and its crop share one, to halve the overlays. */
export type Look = Exclude<Layer, 'actions'> | 'croppedEnclosure' | 'chosen';
