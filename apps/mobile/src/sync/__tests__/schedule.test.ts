import { content } from '../../../../../test/support/farm';
import { setScene } from '../../../../../test/support/scene';
import { waitLeftMs } from '../backoff';
import { openQueue } from '../queue';

jest.useFakeTimers();

const scene = setScene();

const attempts = () => scene.phone.workspace.queue.ops.get().map((op) => op.attempts);

async function letPass(seconds) {
  scene.server.clock.now = new Date(scene.server.clock.now.getTime() + seconds * 1000);
  await jest.advanceTimersByTimeAsync(seconds * 1000);
}

async function failOnce() {
  scene.server.desk.setOutage({ citizenId: 'ana', status: 503 });
  await scene.phone.save(content());
  await letPass(0);
}

test.each([
  [1, 60],
  [2, 120],
  [5, 960],
  [6, 1800],
  [2000, 1800],
])('after %i failures the wait is %i s', (count, seconds) => {
  const now = new Date();
  expect(waitLeftMs({ attempts: count, lastAttemptAt: now.toISOString() }, now)).toBe(
    seconds * 1000
  );
});

test('a clock that was set back holds nothing up', () => {
  expect(
    waitLeftMs({ attempts: 1, lastAttemptAt: '2030-01-01T00:00:00.000Z' }, new Date('2026-06-15'))
  ).toBe(0);
});

test('a failed change is retried by itself, after its wait and not before', async () => {
  await failOnce();
  await letPass(59);
  expect(attempts()).toEqual([1]);
  await letPass(1);
  expect(attempts()).toEqual([2]);

  scene.server.desk.setOutage({ citizenId: 'ana', status: null });
  await letPass(120);
  expect(scene.server.records()).toHaveLength(1);
});

test("a new save goes at once, and a reconnect skips the other's wait", async () => {
  await failOnce();
  scene.server.desk.setOutage({ citizenId: 'ana', status: null });
  await scene.phone.save(content());
  await letPass(0);
  expect(attempts()).toEqual([1]);

  [false, true].forEach(scene.phone.setCoverage);
  await letPass(0);
  expect(attempts()).toEqual([]);
});

test.each([
  ['intact', (stored) => stored, 1],
  ['lost', () => null, 0],
  ['cut short', (stored) => stored.slice(0, 40), 0],
  ['of the wrong shape', () => '[null, {"attempts": "many"}]', 0],
])('a queue that is %s opens with the queued action in it', async (_name, spoil, count) => {
  const { workspace, services } = scene.phone;
  await failOnce();
  services.keyValues.items.set('queue.ana', spoil(services.keyValues.items.get('queue.ana')));
  const queue = await openQueue({ ...workspace, keyValues: services.keyValues });
  expect(await queue.reconcile()).toMatchObject([{ op: 'create', attempts: count }]);
});
