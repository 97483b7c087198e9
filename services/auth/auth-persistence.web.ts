import { type Persistence, indexedDBLocalPersistence } from 'firebase/auth';

export const authPersistence: Persistence = indexedDBLocalPersistence;
