import { randomUUID } from 'expo-crypto';
import type { IdGenerator } from './ids.types';

export function createIdGenerator(): IdGenerator {
  return { generateId: randomUUID };
}
