// Import this first. The Admin SDK then uses an emulator project for which no function is triggered.
import { randomUUID } from 'node:crypto';

const PROJECT_ID = `demo-${randomUUID().slice(0, 8)}`;

process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: PROJECT_ID });

export async function deleteProjectDocuments() {
  const databaseUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(`${databaseUrl}/documents`, { method: 'DELETE' });
  if (!response.ok)
    throw new Error(`Clearing project ${PROJECT_ID} failed with ${response.status}`);
}
