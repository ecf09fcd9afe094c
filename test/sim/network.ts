import { attemptAsync } from 'es-toolkit';

export const NETWORK_FAULTS = [
  'none',
  'lostRequest',
  'lostReply',
  'lateRequest',
  'slowRequest',
  'slowReply',
  'repeated',
];

/** Carries messages badly. What is late or slow waits in `delayed` until the history releases it. */
export function createNetwork() {
  const delayed = [];
  const released = () => new Promise((resolve) => delayed.push(resolve));
  const deliverLater = (deliver) => void released().then(() => attemptAsync(deliver));

  async function carry(fault, deliver, fail) {
    if (fault === 'lateRequest' || fault === 'repeated') deliverLater(deliver);
    if (fault === 'lostReply') await attemptAsync(deliver);
    if (fault === 'lostRequest' || fault === 'lateRequest' || fault === 'lostReply') return fail();
    if (fault === 'slowRequest') await released();
    const reply = await deliver();
    if (fault === 'slowReply') await released();
    return reply;
  }

  return {
    delayed,
    carry,
    release: (pick) => delayed.splice(pick % delayed.length, 1)[0]?.(),
  };
}
