import type { FieldValues, Point } from '@xeira/domain';

type Job = Readonly<{ typeCode: string; months: readonly number[]; values: FieldValues }>;

/** What one kind of farm looks like, and the work of its year. Product names are made up. */
export type Trade = Readonly<{
  centre: Point;
  province: number;
  municipality: number;
  meanParcelM2: number;
  crops: readonly Readonly<{ species: string; variety?: string; useCode: string }>[];
  jobs: readonly Job[];
}>;

const SPRAYING = {
  applicator: '36-004217',
  equipment: '36-018842',
  reason: 'monitoring',
  efficacy: 'good',
};

export const VINEYARD: Trade = {
  centre: { lat: 42.5035, lng: -8.7755 },
  province: 36,
  municipality: 6,
  meanParcelM2: 600,
  crops: [
    { species: 'Vide', variety: 'Albariño', useCode: 'VI' },
    { species: 'Vide', variety: 'Loureira', useCode: 'VI' },
    { species: 'Vide', variety: 'Caíño tinto', useCode: 'VI' },
  ],
  jobs: [
    {
      typeCode: 'pruning',
      months: [12, 1, 2],
      values: { pruningKind: 'winter', residue: 'shredded' },
    },
    { typeCode: 'tillage', months: [2, 3], values: { work: 'tie' } },
    {
      typeCode: 'fertilisation',
      months: [3, 11],
      values: {
        material: 'organomineral',
        product: 'Fertiviña 4-6-10',
        dose: 450,
        doseUnit: 'kg_ha',
        nitrogen: 4,
        phosphorus: 6,
        potassium: 10,
      },
    },
    {
      typeCode: 'treatment',
      months: [4, 5, 6, 7],
      values: {
        ...SPRAYING,
        product: 'Cobrex 50',
        registrationNumber: 'ES-90112',
        dose: 2.5,
        doseUnit: 'kg_ha',
        safetyDays: 21,
        product_2: 'Xofremil 80',
        registrationNumber_2: 'ES-90347',
        dose_2: 400,
        doseUnit_2: 'g_hl',
        safetyDays_2: 5,
        sprayVolume: 600,
        target: 'Mildio e oídio',
      },
    },
    {
      typeCode: 'treatment',
      months: [5, 6, 8, 11],
      values: {
        ...SPRAYING,
        product: 'Cobrex 50',
        registrationNumber: 'ES-90112',
        dose: 2,
        doseUnit: 'kg_ha',
        safetyDays: 21,
        target: 'Mildio',
      },
    },
    { typeCode: 'phenology', months: [6], values: { stage: 'bbch6', bbch: 65 } },
    { typeCode: 'cover', months: [5, 7, 10], values: { coverKind: 'spontaneous', work: 'mow' } },
    {
      typeCode: 'harvest',
      months: [9],
      values: { product: 'Uva', quantity: 2400, destination: 'coop_winery', alcohol: 12.4 },
    },
    {
      typeCode: 'analysis',
      months: [10, 12],
      values: { material: 'soil', ph: 5.6, organicMatter: 4.2 },
    },
  ],
};

export const DAIRY: Trade = {
  centre: { lat: 43.1905, lng: -7.4305 },
  province: 27,
  municipality: 10,
  meanParcelM2: 3200,
  crops: [
    { species: 'Millo forraxeiro', useCode: 'TA' },
    { species: 'Raigrás', variety: 'Italiano', useCode: 'TA' },
    { species: 'Prado permanente', useCode: 'PS' },
  ],
  jobs: [
    {
      typeCode: 'spreading',
      months: [1, 2, 3, 5, 10, 11],
      values: {
        material: 'cattle_slurry',
        dose: 30,
        doseUnit: 'm3_ha',
        method: 'hose',
        purpose: 'top',
        nitrogen: 3.1,
      },
    },
    {
      typeCode: 'fertilisation',
      months: [3, 4],
      values: {
        material: 'mineral',
        product: 'Nitrato amónico cálcico 27',
        dose: 200,
        doseUnit: 'kg_ha',
        nitrogen: 27,
      },
    },
    {
      typeCode: 'mowing',
      months: [4, 5, 6, 7],
      values: { destination: 'silage', cutNumber: 1, bales: 24 },
    },
    {
      typeCode: 'tillage',
      months: [5, 10],
      values: { work: 'till', implement: 'Grade rotativa', depth: 20 },
    },
    {
      typeCode: 'sowing',
      months: [5],
      values: { kind: 'sowing', crop: 'Millo forraxeiro', quantity: 28, density: 85000 },
    },
    {
      typeCode: 'treatment',
      months: [6],
      values: {
        ...SPRAYING,
        product: 'Millolimpo OD',
        registrationNumber: 'ES-90561',
        dose: 1.25,
        doseUnit: 'l_ha',
        safetyDays: 60,
        target: 'Malas herbas',
      },
    },
    {
      typeCode: 'grazing',
      months: [3, 4, 7, 8, 9, 11, 12],
      values: { species: 'cattle', animals: 32 },
    },
    {
      typeCode: 'harvest',
      months: [9, 10],
      values: { product: 'Millo para ensilar', quantity: 42000, destination: 'own' },
    },
  ],
};
