import { useState, type ReactElement } from 'react';
import { useRequirePro } from '@/features/pro';
import { useNow } from '@/hooks/useNow';
import { useSetting } from '@/hooks/useSetting';
import { formatAge } from '@/lib/format/timeText';
import { useStackNavigation } from '@/lib/routes';
import { reportFailedWrite } from '@/lib/toast';
import { Badge } from '@/shared/components/Badge';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { useBackupStore } from '@/stores/context';
import { useBackupImport } from '../hooks/useBackupImport';
import { ImportSheet } from './ImportSheet';

export function BackupSection(): ReactElement {
  const navigation = useStackNavigation();
  const nowMs = useNow();
  const isPro = useSetting('proUnlocked');
  const lastBackupAt = useSetting('lastBackupAt');
  const requirePro = useRequirePro();
  const exportBackup = useBackupStore((state) => state.exportBackup);
  const backupImport = useBackupImport();
  const [isExporting, setIsExporting] = useState(false);
  const lastBackupText =
    lastBackupAt === null ? 'No backup yet' : `Last made ${formatAge(nowMs - lastBackupAt)}`;

  async function shareBackup(): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    await reportFailedWrite(exportBackup());
    setIsExporting(false);
  }

  function openBatteryTab(): void {
    backupImport.closeImport();
    navigation.popTo('Tabs', { screen: 'Battery' });
  }

  return (
    <>
      <SectionTitle title="Backup" />
      <ListCard>
        <ListRow
          icon="share-outline"
          title="Back up now"
          subtitle={isExporting ? 'Making your backup…' : lastBackupText}
          trailing={!isPro && <Badge label="Pro" tone="accent" icon="lock-closed" />}
          onPress={() => requirePro(shareBackup)}
        />
        <ListRow
          icon="download-outline"
          title="Restore from a backup"
          subtitle="Replaces everything on this phone"
          onPress={backupImport.pickFile}
        />
      </ListCard>
      <ImportSheet backupImport={backupImport} onPairMonitors={openBatteryTab} />
    </>
  );
}
