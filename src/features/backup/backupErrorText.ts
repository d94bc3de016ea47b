import type { BackupError } from '@/domain/backup/backupParser';

export function describeBackupError(error: BackupError): string {
  switch (error.code) {
    case 'tooLarge':
      return 'This file is over 50 MB, which is too large for a Wattle backup.';
    case 'unreadable':
      return 'This file couldn’t be read as text. Choose the wattle-backup file that Wattle made.';
    case 'empty':
      return 'This file is empty. It may not have finished downloading.';
    case 'truncated':
      return 'This file is cut short or damaged. Copy it to this phone again.';
    case 'notJson':
      return 'This is another kind of file, such as a photo. Choose the wattle-backup file that Wattle made.';
    case 'otherApp':
      return 'This file is from another app. Choose the wattle-backup file that Wattle made.';
    case 'newerVersion':
      return 'This backup is from a newer Wattle. Update the app, then try again.';
    case 'invalidValue':
      return `This backup has a missing or impossible value at “${error.subject}”.`;
    case 'duplicateId':
      return `This backup lists the same record twice (${error.subject}).`;
    case 'danglingId':
      return `In this backup, “${error.subject}” refers to a record that isn’t there.`;
    case 'invalidRigs':
      return 'This backup doesn’t have exactly one active rig with a battery.';
    case 'invalidItinerary':
      return `In this backup, “${error.subject}” has impossible dates or too many stops.`;
  }
}
