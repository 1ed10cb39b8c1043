import { mapValues } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';

interface SampleIds {
  userId: string;
  workspaceId: string;
}

/** The samples have tokens for two ids, so that each test can load a copy of its own. */
function loadSample(fileName: string, { userId, workspaceId }: SampleIds): Record<string, object> {
  const json = readFileSync(path.join(__dirname, fileName), 'utf8')
    .replaceAll('USER_ID', userId)
    .replaceAll('WORKSPACE_ID', workspaceId);
  return JSON.parse(json, (_key, value) =>
    value?.$timestamp ? new Date(value.$timestamp) : value,
  );
}

/** Returns the fields of each Firestore document, by its path. */
export function loadServerSample(ids: SampleIds) {
  return loadSample('v1/server.json', ids);
}

/** Returns the contents of AsyncStorage. */
export function loadDeviceSample(ids: SampleIds) {
  const jsonByKey = mapValues(loadSample('v1/device.json', ids), value => JSON.stringify(value));
  return new Map(Object.entries(jsonByKey));
}
