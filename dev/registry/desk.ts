import type { ActionContent, ActionStatus, Holding, Land } from '@xeira/domain';
import type { RegistryAction } from '@xeira/functions/src/registry/replies';
import { contractCompiler, definition } from '@xeira/functions/src/schemas';
import { invariant } from 'es-toolkit';

import { type Citizen, type HoldingFile, type Ledger, record } from './ledger';

export type PastAction = Readonly<{ status: ActionStatus; content: ActionContent }>;

export type Farm = Readonly<{ holding: Holding; land: Land; actions: readonly PastAction[] }>;

export type Enrolment = Pick<Citizen, 'id' | 'nationalId' | 'name' | 'description'> &
  Readonly<{ farms: readonly Farm[] }>;

type OfCitizen = Readonly<{ citizenId: string }>;
type OfHolding = Readonly<{ holdingId: string }>;
type OfAction = OfHolding & Readonly<{ remoteId: string }>;

/** What the registry's staff can do. The desk page and the tests use the same controls. */
export type Desk = Readonly<{
  enrol: (enrolment: Enrolment) => void;
  linkHoldings: (input: OfCitizen & { holdings: readonly Holding[] }) => void;
  setOutage: (input: OfCitizen & { status: number | null }) => void;
  refuseNext: (input: OfHolding & { reason: string | null }) => void;
  replaceLand: (land: Land) => void;
  actions: (input: OfHolding) => RegistryAction[];
  add: (input: OfHolding & PastAction) => void;
  validate: (input: OfAction) => void;
  reject: (input: OfAction & { reason: string }) => void;
  edit: (input: OfAction & Partial<ActionContent>) => void;
  remove: (input: OfAction) => void;
}>;

const compiler = contractCompiler();

export function createDesk(ledger: Ledger): Desk {
  function citizen({ citizenId }: OfCitizen): Citizen {
    const found = ledger.citizens.get(citizenId);
    invariant(found, `There is no citizen ${citizenId}.`);
    return found;
  }

  function file({ holdingId }: OfHolding): HoldingFile {
    const found = ledger.files.get(holdingId);
    invariant(found, `There is no holding ${holdingId}.`);
    return found;
  }

  const actions: Desk['actions'] = (input) =>
    [...file(input).actions.values()].filter((action) => action.content);

  function change(input: OfAction, to: (action: RegistryAction) => Partial<RegistryAction>): void {
    const action = actions(input).find(({ remoteId }) => remoteId === input.remoteId);
    invariant(action, `There is no action ${input.remoteId}.`);
    const changed = { ...action, lastChangeId: null, ...to(action) };
    invariant(compiler.validate(definition('Action').$ref, changed), compiler.errorsText());
    record(ledger, file(input), changed);
  }

  const add: Desk['add'] = (input) => {
    record(ledger, file(input), { ...input, localId: null, lastChangeId: null, reason: null });
  };

  return {
    actions,
    add,
    enrol({ farms, ...person }) {
      const holdings = farms.map((farm) => farm.holding);
      ledger.citizens.set(person.id, { ...person, holdings, outage: null });
      for (const farm of farms) {
        const holdingId = farm.holding.id;
        ledger.files.set(holdingId, { land: farm.land, actions: new Map(), refusal: null });
        for (const past of farm.actions) add({ holdingId, ...past });
      }
    },
    linkHoldings(input) {
      citizen(input).holdings = input.holdings;
    },
    setOutage(input) {
      citizen(input).outage = input.status;
    },
    refuseNext(input) {
      file(input).refusal = input.reason;
    },
    replaceLand(land) {
      file(land).land = land;
    },
    validate: (input) => change(input, () => ({ status: 'finalised', reason: null })),
    reject: (input) => change(input, () => ({ status: 'draft', reason: input.reason })),
    edit: ({ holdingId, remoteId, ...edits }) =>
      change({ holdingId, remoteId }, ({ content }) => ({
        content: content && { ...content, ...edits },
      })),
    remove: (input) => change(input, () => ({ content: null })),
  };
}
