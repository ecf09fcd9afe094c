import { CallError } from './callError';

type Setting = Readonly<{ name: string; value: () => string }>;

export function required(setting: Setting): string {
  const value = setting.value().trim();
  if (value !== '') return value;
  throw new CallError('unavailable', `The setting ${setting.name} is missing.`);
}

export function httpsAddress(setting: Setting): string {
  const value = required(setting);
  if (URL.canParse(value) && new URL(value).protocol === 'https:') return value;
  throw new CallError('unavailable', `The setting ${setting.name} must be an https address.`);
}
