import {
  BACKUP_FORMAT_VERSION,
  backupHeaderSchema,
  backupSchema,
  type Backup,
} from './backup.schema';
import { findIntegrityError, type IntegrityError } from './backupIntegrity';

export type BackupError =
  | {
      code:
        'tooLarge' | 'unreadable' | 'empty' | 'truncated' | 'notJson' | 'otherApp' | 'newerVersion';
    }
  | IntegrityError;

export type BackupParseResult =
  { success: true; backup: Backup } | { success: false; error: BackupError };

export function parseBackup(text: string): BackupParseResult {
  // `trim` also removes a byte order mark.
  const jsonText = text.trim();
  if (jsonText === '') return { success: false, error: { code: 'empty' } };

  let json: unknown;
  try {
    json = JSON.parse(jsonText);
  } catch {
    return { success: false, error: { code: jsonText.startsWith('{') ? 'truncated' : 'notJson' } };
  }
  return validateBackup(json);
}

function validateBackup(json: unknown): BackupParseResult {
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) return { success: false, error: { code: 'otherApp' } };
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    return { success: false, error: { code: 'newerVersion' } };
  }

  const result = backupSchema.safeParse(json);
  if (!result.success) {
    const subject = result.error.issues[0].path.join('.');
    return { success: false, error: { code: 'invalidValue', subject } };
  }
  const error = findIntegrityError(result.data);
  return error ? { success: false, error } : { success: true, backup: result.data };
}
