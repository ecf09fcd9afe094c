/** `npm run test:server`: Jest, with the back end running around it. */
import { join } from 'node:path';

import execa from 'execa';

import { startBackEnd } from '../../dev/backEnd';
import { site } from '../support/site';

async function main() {
  const stop = await startBackEnd(site);
  const args = ['--config', join(__dirname, 'jest.config.js'), ...process.argv.slice(2)];
  const { failed } = await execa('jest', args, { stdio: 'inherit', reject: false });
  await stop();
  process.exitCode = failed ? 1 : 0;
}

void main();
