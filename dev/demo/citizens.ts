import type { Enrolment, Farm } from '../registry/desk';
import { generateFarm } from './farms';
import { DAIRY, VINEYARD } from './trades';

const REPRESENTED = [
  {
    id: 'avia',
    name: 'Socalcos do Avia',
    municipality: 'Leiro',
    trade: { ...VINEYARD, centre: { lat: 42.3655, lng: -8.1155 }, province: 32, municipality: 41 },
  },
  {
    id: 'tea',
    name: 'Viñas do Tea',
    municipality: 'Ponteareas',
    trade: { ...VINEYARD, centre: { lat: 42.1505, lng: -8.5105 }, municipality: 42 },
  },
  {
    id: 'xallas',
    name: 'Gandería Rego do Xallas, SAT',
    municipality: 'Mazaricos',
    trade: { ...DAIRY, centre: { lat: 42.9505, lng: -8.9605 }, province: 15, municipality: 46 },
  },
  {
    id: 'deza',
    name: 'Granxa A Carballeira',
    municipality: 'Lalín',
    trade: { ...DAIRY, centre: { lat: 42.6905, lng: -8.1305 }, province: 36, municipality: 24 },
  },
];

/** The test logins. The people, their IDs and their holdings are made up. */
export function testCitizens(extraFarms: readonly Farm[]): Enrolment[] {
  return [
    {
      id: 'carme',
      nationalId: '99912345X',
      name: 'Carme Outeiral Padín',
      description: 'Vine grower in O Salnés, 60 small parcels',
      farms: [
        generateFarm({
          id: 'salnes',
          name: 'Viñas da Modia',
          municipality: 'Cambados',
          trade: VINEYARD,
          enclosures: 60,
          actions: 70,
        }),
      ],
    },
    {
      id: 'xose',
      nationalId: '99967890X',
      name: 'Xosé Manuel Pena Carballo',
      description: 'Dairy farmer in Lugo, 200 parcels',
      farms: [
        generateFarm({
          id: 'terra-cha',
          name: 'Gandería Casa da Pena',
          municipality: 'Castro de Rei',
          trade: DAIRY,
          enclosures: 200,
          actions: 240,
        }),
      ],
    },
    {
      id: 'uxia',
      nationalId: 'X9924680X',
      name: 'Uxía Lourido Seoane',
      description: 'Representative of several holdings',
      farms: [
        ...REPRESENTED.map((plan) =>
          generateFarm({ ...plan, role: 'representative', enclosures: 36, actions: 30 })
        ),
        ...extraFarms,
      ],
    },
    {
      id: 'brais',
      nationalId: '99913579X',
      name: 'Brais Noval Rei',
      description: 'Has no holding',
      farms: [],
    },
  ];
}
