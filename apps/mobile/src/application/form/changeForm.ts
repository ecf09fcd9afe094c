import type { ActionType, FieldDef, FieldValues } from '@xeira/domain';
import { keyOnLine, LINE_NUMBERS, linesInUse, lineValues } from '@xeira/domain';
import { omit } from 'es-toolkit';

import type { ActionForm, Entries } from '../../db/types';
import { toEntries } from './entries';

export function withEntry(
  form: ActionForm,
  type: ActionType,
  key: string,
  entry: Entries[string]
): ActionForm {
  return withEntries(form, type, [], { [key]: entry });
}

/** Replaces every product line, so that nothing of the previous product stays behind. */
export function withMix(form: ActionForm, type: ActionType, mix: FieldValues): ActionForm {
  const replaced = type.fields.filter((field) => field.followsProduct === true || field.repeats);
  const lineCount = Math.max(...linesInUse(type, mix));
  return { ...withEntries(form, type, keysOn(LINE_NUMBERS, replaced), toEntries(mix)), lineCount };
}

/** Puts one product, given under the first line's keys, on a line of the mix. */
export function withProduct(
  form: ActionForm,
  type: ActionType,
  line: number,
  product: FieldValues
): ActionForm {
  const fields = type.fields.filter((field) => field.repeats);
  return withEntries(
    form,
    type,
    keysOn([line], fields),
    lineValues(type, toEntries(product), 1, line)
  );
}

export function withoutLine(form: ActionForm, type: ActionType, removed: number): ActionForm {
  const fields = type.fields.filter((field) => field.repeats);
  const entries = form.entriesByType[type.code] ?? {};
  const kept = LINE_NUMBERS.filter((line) => line !== removed)
    .map((line, index) => lineValues(type, entries, line, index + 1))
    .reduce((all, ofLine) => ({ ...all, ...ofLine }));
  return {
    ...withEntries(form, type, keysOn(LINE_NUMBERS, fields), kept),
    lineCount: form.lineCount - 1,
  };
}

function keysOn(lines: readonly number[], fields: readonly FieldDef[]): string[] {
  return lines.flatMap((line) => fields.map(({ key }) => keyOnLine(key, line)));
}

function withEntries(
  form: ActionForm,
  { code }: ActionType,
  cleared: string[],
  added: Entries
): ActionForm {
  const entries = { ...omit(form.entriesByType[code] ?? {}, cleared), ...added };
  return { ...form, entriesByType: { ...form.entriesByType, [code]: entries } };
}
