// Server access for tests and seeds. Import it before any module of backend/src.
import './loadEmulatorEnvironment';

export { auth, database } from '../../backend/src/firestore/database';
export { fetchDocument, fetchDocuments } from '../../backend/src/firestore/fetchDocuments';
export { runDomainTransaction } from '../../backend/src/firestore/runDomainTransaction';
export { runJob } from '../../backend/src/jobs/runJob';
