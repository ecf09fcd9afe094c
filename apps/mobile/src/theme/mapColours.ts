import type { ActionStatus } from '@xeira/domain';

import type { Look } from '../map/layers';
import type { MapPolygon } from '../services/mapView';

type ShapeStyle = Omit<MapPolygon, 'key' | 'rings'>;

const CLEAR = 'rgba(0,0,0,0)';

/** The same in both themes, since they lie on imagery. */
export const SHAPE_STYLES: Record<Look, ShapeStyle> = {
  enclosure: { stroke: '#C75B00', strokeWidth: 1.5, fill: 'rgba(255,214,150,0.35)' },
  crop: { stroke: 'rgba(46,150,72,0.5)', strokeWidth: 1, fill: 'rgba(62,168,84,0.5)' },
  croppedEnclosure: { stroke: '#C75B00', strokeWidth: 1.5, fill: 'rgba(62,168,84,0.5)' },
  cadastral: { stroke: '#1565D8', strokeWidth: 1.5, fill: 'rgba(66,140,240,0.25)' },
  unit: { stroke: '#9C2FB5', strokeWidth: 3, fill: CLEAR },
  chosen: { stroke: '#1A211B', strokeWidth: 3, fill: 'rgba(255,221,0,0.6)' },
};

const wash = (colour: string): ShapeStyle => ({ stroke: colour, strokeWidth: 0.5, fill: colour });

/** Parcels that are drawn as one have no outline, so that every line on the map is a true one. */
export const PATCH_STYLES: Record<Look, ShapeStyle> = {
  enclosure: wash('rgba(226,134,48,0.5)'),
  crop: wash('rgba(46,150,72,0.6)'),
  croppedEnclosure: wash('rgba(46,150,72,0.6)'),
  cadastral: wash('rgba(66,140,240,0.3)'),
  unit: wash('rgba(156,47,181,0.3)'),
  chosen: wash('rgba(255,221,0,0.85)'),
};

export const PIN_COLOURS: Record<ActionStatus | 'cluster' | 'here' | 'placed' | 'rim', string> = {
  draft: '#34506E',
  pending_validation: '#9A5B00',
  finalised: '#1D6B3C',
  cluster: '#1A211B',
  here: '#1A73E8',
  placed: '#B3261E',
  rim: '#FFFFFF',
};
