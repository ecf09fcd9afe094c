import execa, { type ExecaChildProcess, type Options } from 'execa';

/** Runs Expo's command line with no calls to the internet. */
export function runExpo(
  root: string,
  args: readonly string[],
  options: Pick<Options, 'stdio'> & { env?: Record<string, string> } = {}
): ExecaChildProcess {
  return execa(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    ...options,
    cwd: root,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...options.env,
    },
  });
}
