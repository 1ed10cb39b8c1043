/** The `demo-` prefix keeps the Firebase CLI and SDKs from contacting a hosted project. */
export const EMULATOR_PROJECT_ID = 'demo-tidelane';
