import type { Database } from '@/database/database';
import type { Services } from '@/services/services.types';

/** A store changes its state only after the write succeeds, and its action rejects otherwise. */
export type StoreDependencies = Services & { database: Database };
