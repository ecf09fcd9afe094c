import * as logger from 'firebase-functions/logger';

import { CallError } from '../callError';
import { reportFailure } from '../failures';
import { httpsAddress, required } from '../settings';

jest.mock('firebase-functions/logger');

test("a foreign error's text reaches neither the log nor the phone", () => {
  const error = new TypeError('12345678Z at 42.50351,-8.77552\n    at eyJhbGciOiJSUzI1NiJ9', {
    cause: { nif: 'X1234567L' },
  });
  const told = reportFailure('forwardRequests', error);

  const written = JSON.stringify([logger.error.mock.calls, told]);
  expect(written).not.toMatch(/1234567|42\.50|eyJ/);
  expect(written).toMatch(/TypeError.*failures\.test\.ts/);
  expect(told.details).toEqual({ cause: 'unavailable' });
});

test('a known failure tells the phone its cause', () => {
  expect(
    reportFailure('pullHoldings', new CallError('session_ended', 'Sign in again.'))
  ).toMatchObject({
    code: 'unauthenticated',
    details: { cause: 'session_ended' },
  });
});

test('a missing or unsafe setting fails with its name', () => {
  const setting = (value) => ({ name: 'REGISTRY_URL', value: () => value });
  expect(() => required(setting(' '))).toThrow('The setting REGISTRY_URL is missing.');
  expect(() => httpsAddress(setting('http://registry.example'))).toThrow(
    'REGISTRY_URL must be an https address'
  );
  expect(httpsAddress(setting('https://registry.example\n'))).toBe('https://registry.example');
});
