import { createMemoryServer } from './memoryServer';
import { openPhone } from './phone';

/** Gives each test of a file a fresh server, and a phone that has downloaded the small farm. */
export function setScene() {
  const scene = {
    async addPhone() {
      const cloud = scene.server.cloudFor('ana', () => scene.isSessionLive);
      const phone = await openPhone(cloud, { now: () => scene.server.clock.now });
      scene.phones.push(phone);
      await phone.sync();
      return { ...phone, cloud };
    },

    /** Does something with no coverage, and leaves the phone without it. */
    async offline(work) {
      scene.phone.setCoverage(false);
      await work();
      await scene.phone.sync();
    },

    reconnect() {
      scene.phone.setCoverage(true);
      return scene.phone.sync();
    },

    /** Saves and syncs a draft, and returns it as the phone then has it. */
    async synced(content) {
      const { localId } = (await scene.phone.save(content)).action;
      await scene.phone.sync();
      return (await scene.phone.actions({ localIds: [localId] }))[0];
    },

    atDesk: (control, { holdingId, remoteId }, input = {}) =>
      scene.server.desk[control]({ holdingId, remoteId, ...input }),
  };

  beforeEach(async () => {
    Object.assign(scene, { server: createMemoryServer().enrol(), phones: [], isSessionLive: true });
    scene.phone = await scene.addPhone();
  });

  afterEach(async () => {
    await Promise.all(scene.phones.map(({ workspace }) => workspace.close()));
    expect(scene.phones.flatMap(({ errors }) => errors)).toEqual([]);
  });

  return scene;
}
