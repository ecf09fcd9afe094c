import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse } from 'node:path';

import type { CadastralUnit, Enclosure, Shape } from '@xeira/domain';
import { readNumber, toHectares } from '@xeira/domain';
import { contractCompiler, type Definition, definition } from '@xeira/functions/src/schemas';
import { invariant, mapKeys } from 'es-toolkit';

import type { Farm } from '../registry/desk';
import { hectaresOf } from './land';

type Feature = Readonly<{ geometry?: unknown; properties?: Record<string, unknown> | null }>;

const compiler = contractCompiler({ removeAdditional: true });

/** A holding made from GeoJSON features that have a SIGPAC reference or a `cadastralRef`. */
export function farmFromFile(path: string): Farm {
  try {
    return farmFrom(parse(path).name, new TextDecoder().decode(readFileSync(path)));
  } catch (cause) {
    throw new Error(`${path} cannot be used as land: ${(cause as Error).message}`, { cause });
  }
}

function farmFrom(name: string, text: string): Farm {
  const { features } = JSON.parse(text, withoutAltitude) as { features?: Feature[] };
  invariant(Array.isArray(features) && features.length > 0, 'it has no GeoJSON features.');

  const id = `file-${createHash('sha256').update(text).digest('hex').slice(0, 8)}`;
  const elements = features.map((feature, index) => toElement(feature, index + 1));
  return {
    holding: {
      id,
      registryCode: id.toUpperCase(),
      name,
      municipality: 'GeoJSON',
      role: 'representative',
    },
    land: {
      holdingId: id,
      version: '1',
      enclosures: elements.filter((element) => 'parcel' in element),
      cadastralUnits: elements.filter((element) => 'cadastralRef' in element),
      crops: [],
      productionUnits: [],
    },
    actions: [],
  };
}

function withoutAltitude(_key: string, value: unknown): unknown {
  return Array.isArray(value) && typeof value[0] === 'number' ? value.slice(0, 2) : value;
}

function toElement(feature: Feature, position: number): Enclosure | CadastralUnit {
  const properties = mapKeys(feature.properties ?? {}, (_value, key) => key.toLowerCase());

  function text(key: string): string {
    const value = properties[key.toLowerCase()];
    return typeof value === 'string' ? value.trim().toUpperCase() : '';
  }

  function number(key: string): number | undefined {
    const value = properties[key.toLowerCase()];
    if (typeof value === 'number') return value;
    if (text(key) === '') return undefined;
    const reading = readNumber(text(key));
    invariant(
      reading.kind === 'number',
      `feature ${position}: ${key} "${text(key)}" is ${reading.kind}.`
    );
    return reading.value;
  }

  function checked<Part>(name: Definition, part: unknown, needs: string): Part {
    const isValid = compiler.validate<Part>(definition(name).$ref, part);
    invariant(isValid, `feature ${position} needs ${needs}.`);
    return part;
  }

  const geometry = checked<Shape>(
    'Shape',
    feature.geometry,
    'a Polygon or MultiPolygon in longitude and latitude'
  );
  const officialM2 = number('officialAreaM2');
  const areaHa =
    officialM2 === undefined ? hectaresOf(geometry) : toHectares(Math.round(officialM2));
  const common = { id: `f${position}`, areaHa, geometry };

  const cadastralRef = text('cadastralRef');
  if (cadastralRef !== '') {
    return checked(
      'CadastralUnit',
      { ...common, cadastralRef },
      'a cadastralRef of 14 or 20 characters'
    );
  }
  const enclosure = {
    ...common,
    province: number('province'),
    municipality: number('municipality'),
    aggregate: number('aggregate') ?? 0,
    zone: number('zone') ?? 0,
    polygon: number('polygon'),
    parcel: number('parcel'),
    enclosure: number('enclosure'),
    useCode: text('useCode'),
  };
  return checked(
    'Enclosure',
    enclosure,
    'a cadastralRef, or province, municipality, polygon, parcel and enclosure'
  );
}
