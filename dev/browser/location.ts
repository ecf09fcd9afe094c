import type { LocationService } from '@xeira/mobile/src/services/location';

const REPEAT_MS = 2000;

/** An older position than this is passed on as it is, like a phone's stale fix. */
const STILL_TRUE_MS = 15 * 60_000;

/** A browser reports a position only when it changes. A phone's GPS repeats it, and so does this. */
export function likeAPhone(location: LocationService): LocationService {
  return {
    access: location.access,
    openSettings: async () => alert("Allow location in the browser's settings for this site."),

    watch(onFix) {
      let timer: ReturnType<typeof setInterval> | undefined;
      const stop = location.watch((fix) => {
        clearInterval(timer);
        if (Date.now() - fix.takenAtMs > STILL_TRUE_MS) return onFix(fix);
        const repeat = (): void => onFix({ ...fix, takenAtMs: Date.now() });
        timer = setInterval(repeat, REPEAT_MS);
        repeat();
      });
      return () => {
        stop();
        clearInterval(timer);
      };
    },
  };
}
