import type { RegistryAction } from '@xeira/functions/src/registry/replies';
import { html } from 'hono/html';

import { type Markup, page } from '../page';
import type { Desk } from './desk';
import { ACTION_TYPES, type Citizen, type Ledger } from './ledger';

const ACTIONS_SHOWN = 40;

export function citizensPage(ledger: Ledger): Markup {
  return page('Registry desk', html`${[...ledger.citizens.values()].map(citizenCard)}`);
}

export function holdingPage(desk: Desk, holdingId: string): Markup {
  const actions = desk.actions({ holdingId }).slice(-ACTIONS_SHOWN).reverse();
  return page(
    'Registry desk',
    html`<p><a href="/">All citizens</a></p>
      ${control('refuseNext', 'Refuse the next change with 422', { holdingId }, reasonInput())}
      <p>The actions changed last:</p>
      ${actions.map(actionCard)}`
  );
}

function citizenCard({ id, name, description, holdings, outage }: Citizen): Markup {
  const links = holdings.map(
    (holding) => html`<li><a href="/holdings/${holding.id}">${holding.name}</a></li>`
  );
  return html`<article>
    <strong>${name}</strong> <small>${description}</small>
    <ul>
      ${links}
    </ul>
    ${
      outage === null
        ? control('setOutage', 'Go down (503)', { citizenId: id, status: 503 })
        : control('setOutage', 'Come back up', { citizenId: id, status: null })
    }
  </article>`;
}

function actionCard({ holdingId, remoteId, status, content }: RegistryAction): Markup {
  const action = { holdingId, remoteId };
  const type = ACTION_TYPES.find(({ code }) => code === content?.typeCode);
  const verdicts = html`${control('validate', 'Validate', action)}
  ${control('reject', 'Reject', action, reasonInput())}`;
  const editInputs = html`<input
      name="notes"
      aria-label="Notes"
      placeholder="Notes"
      value="${content?.notes}"
    />
    <input
      name="values"
      aria-label="Values as JSON"
      size="50"
      value="${JSON.stringify(content?.values)}"
    />`;
  return html`<article>
    <strong>${type?.labelGl}</strong> ${content?.date} · ${status}
    <small>${content?.notes}</small>
    ${status === 'pending_validation' && verdicts}
    <details>
      <summary>Edit or delete</summary>
      ${control('edit', 'Save', action, editInputs)} ${control('remove', 'Delete', action)}
    </details>
  </article>`;
}

function reasonInput(): Markup {
  return html`<input name="reason" aria-label="Reason" placeholder="Reason" required />`;
}

function control(name: keyof Desk, label: string, given: object, inputs?: Markup): Markup {
  return html`<form method="post" action="/forms/${name}">
    <input type="hidden" name="given" value="${JSON.stringify(given)}" />
    ${inputs}
    <button>${label}</button>
  </form>`;
}
