import Ajv, { type Options } from 'ajv';
import addFormats from 'ajv-formats';

import contract from '../../../data/contracts/registry.schema.json';

export type Definition = keyof typeof contract.definitions;

export function definition(name: Definition): { $ref: string } {
  return { $ref: `${contract.$id}#/definitions/${name}` };
}

/** A schema compiler that knows the registry contract's definitions. */
export function contractCompiler(options: Options = {}): Ajv {
  return addFormats(new Ajv({ allowUnionTypes: true, schemas: [contract], ...options }), ['date']);
}
