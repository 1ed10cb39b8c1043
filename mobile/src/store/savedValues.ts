import { getUserPrefix, listKeys, readKeys } from '@tidelane/sync/storage/KeyValueStorage';
import { attempt, noop } from 'es-toolkit';
import { useMemo } from 'react';
import type { z } from 'zod';
import { create } from 'zustand';
import { deviceStorage } from './deviceStorage';

interface SavedValuesState {
  keyPrefix: string;
  jsonByKey: Record<string, string | null>;
}

/** Small values that the signed-in user keeps on this device, such as drafts and board filters. */
const useSavedValuesStore = create<SavedValuesState>(() => ({ keyPrefix: '', jsonByKey: {} }));

export async function loadSavedValues(userId: string): Promise<void> {
  const keyPrefix = `${getUserPrefix(userId)}values/v1/`;
  const jsonByKey = await readKeys(deviceStorage, await listKeys(deviceStorage, keyPrefix));
  useSavedValuesStore.setState({ keyPrefix, jsonByKey });
}

/** Ignores later writes, such as a draft that a closing screen saves during sign-out. */
export function unloadSavedValues(): void {
  useSavedValuesStore.setState({ keyPrefix: '', jsonByKey: {} });
}

/** Undefined removes the value. On a full disk the value lasts until the app closes. */
export function setSavedValue(name: string, value: unknown): void {
  const { keyPrefix, jsonByKey } = useSavedValuesStore.getState();
  if (!keyPrefix) return;
  const key = keyPrefix + name;
  const json = value === undefined ? null : JSON.stringify(value);
  useSavedValuesStore.setState({ jsonByKey: { ...jsonByKey, [key]: json } });
  (json === null ? deviceStorage.removeItem(key) : deviceStorage.setItem(key, json)).catch(noop);
}

/** Returns undefined when the value is missing or does not pass `schema`. */
export function getSavedValue<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
  return parseValue(selectJson(useSavedValuesStore.getState(), name), schema);
}

/** The reactive form of `getSavedValue`. */
export function useSavedValue<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
  const json = useSavedValuesStore(state => selectJson(state, name));
  return useMemo(() => parseValue(json, schema), [json, schema]);
}

function selectJson({ keyPrefix, jsonByKey }: SavedValuesState, name: string): string | null {
  return jsonByKey[keyPrefix + name] ?? null;
}

function parseValue<Value>(json: string | null, schema: z.ZodType<Value>): Value | undefined {
  return json === null
    ? undefined
    : (attempt(() => schema.parse(JSON.parse(json)))[1] ?? undefined);
}
