export { BackupSection } from './components/BackupSection';
export { ImportSheet } from './components/ImportSheet';
export { useBackupImport } from './hooks/useBackupImport';
