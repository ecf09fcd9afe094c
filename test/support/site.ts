import { TEST_APP_PORT, urlOf } from '../../dev/addresses';
import { siteFromEnvironment } from '../../dev/site';

export const site = siteFromEnvironment(TEST_APP_PORT);

/** The registry desk's controls, over HTTP. */
export const desk = new Proxy(
  {},
  {
    get: (_target, control) => async (input) => {
      const response = await fetch(`${urlOf(site, 'registry')}/desk/${control}`, {
        method: 'POST',
        body: JSON.stringify(input),
      });
      if (!response.ok) throw new Error(await response.text());
      return response.json();
    },
  }
);

/** A citizen of a test's own, so that tests share nothing. `farmsFor` is given a unique id. */
export async function enrolCitizen(farmsFor) {
  const id = crypto.randomUUID().slice(0, 8);
  const nationalId = `${String(parseInt(id, 16)).padStart(8, '0').slice(-8)}Z`;
  const farms = farmsFor(id);
  const citizen = { id, nationalId, name: `Persoa ${id}`, description: 'Made by a test', farms };
  await desk.enrol(citizen);
  return { ...citizen, citizenId: id, holdingId: farms[0]?.holding.id };
}
