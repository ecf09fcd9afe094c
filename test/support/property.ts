import fc from 'fast-check';

/** A seeded, quick property: the arbitraries, then the check. */
export function forAll(...parts) {
  fc.assert(fc.property(...parts), { seed: 1, numRuns: 300 });
}

const TIME_ZONES = ['Europe/Madrid', 'UTC', 'Pacific/Kiritimati', 'America/Santiago'];

/** Repeats a suite with the device in each zone. Santiago changes its clocks at midnight. */
export function inEachTimeZone(suite) {
  describe.each(TIME_ZONES)('on a device in %s', (zone) => {
    beforeAll(() => {
      globalThis.setTimeZone(zone);
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    });
    suite();
  });
}
