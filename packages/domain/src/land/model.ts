import type { MultiPolygon, Polygon } from 'geojson';

export type Shape = Polygon | MultiPolygon;

export type Point = Readonly<{ lat: number; lng: number }>;

export type Role = 'holder' | 'representative';

export type Holding = Readonly<{
  id: string;
  registryCode: string;
  name: string;
  municipality: string;
  role: Role;
}>;

type ElementBase = Readonly<{
  /** Names one reference and one area for good: the registry issues a new id when either changes. */
  id: string;
  /** No longer in the holding. It stays so that old actions can still name it. */
  retired?: boolean;
}>;

export type Enclosure = ElementBase &
  Readonly<{
    province: number;
    municipality: number;
    aggregate: number;
    zone: number;
    polygon: number;
    parcel: number;
    enclosure: number;
    useCode: string;
    areaHa: number;
    geometry: Shape;
  }>;

export type CadastralUnit = ElementBase &
  Readonly<{ cadastralRef: string; areaHa: number; geometry: Shape }>;

export type Crop = ElementBase &
  Readonly<{
    enclosureIds: readonly string[];
    species: string;
    variety?: string;
    campaign: number;
    areaHa: number;
  }>;

type ProductionUnit = ElementBase &
  Readonly<{ name: string; cropIds: readonly string[]; geometry: Shape }>;

/** All the elements of one holding. They travel and are replaced together, under one version. */
export type Land = Readonly<{
  holdingId: string;
  version: string;
  enclosures: readonly Enclosure[];
  cadastralUnits: readonly CadastralUnit[];
  crops: readonly Crop[];
  productionUnits: readonly ProductionUnit[];
}>;

export type LandElement =
  | (Enclosure & Readonly<{ kind: 'enclosure' }>)
  | (CadastralUnit & Readonly<{ kind: 'cadastral' }>)
  | (Crop & Readonly<{ kind: 'crop' }>)
  | (ProductionUnit & Readonly<{ kind: 'unit' }>);

export type ElementKind = LandElement['kind'];

export type ElementOf<Kind extends ElementKind> = Extract<LandElement, { kind: Kind }>;

export type ElementRef = Readonly<{ kind: ElementKind; id: string }>;

export function elementKey({ kind, id }: ElementRef): string {
  return `${kind}:${id}`;
}

/** An element is also a valid `ElementRef`. This drops the rest of it before it is stored. */
export function refOf({ kind, id }: ElementRef): ElementRef {
  return { kind, id };
}

export function sigpacReference(of: Enclosure): string {
  const { province, municipality, aggregate, zone, polygon, parcel, enclosure } = of;
  return [province, municipality, aggregate, zone, polygon, parcel, enclosure].join(':');
}

export function cropName({ species, variety }: Crop): string {
  return variety ? `${species} (${variety})` : species;
}
