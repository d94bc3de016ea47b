import { useState, type ReactElement } from 'react';
import { ImportSheet, useBackupImport } from '@/features/backup';
import { CoordinatesSheet, GpsButton, LocationNotice, SavedSpotList } from '@/features/spots';
import { Button } from '@/shared/components/Button';
import { Hint } from '@/shared/components/Hint';
import { useLocationStore } from '@/stores/context';
import { OnboardingStep } from '../components/OnboardingStep';

export function LocationStepScreen(): ReactElement {
  const failure = useLocationStore((state) => state.failure);
  const backupImport = useBackupImport();
  const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false);

  const restoreButton = (
    <Button variant="plain" label="Restore from a backup" onPress={backupImport.pickFile} />
  );

  return (
    <OnboardingStep
      stepNumber={1}
      sky="partlyCloudy"
      title={'Know your sun,\nwherever you camp'}
      message="Wattle works out the sun from where you are. No account, and no signal needed."
      footer={
        <>
          {failure && <LocationNotice failure={failure} />}
          <GpsButton />
          <Button
            variant="secondary"
            label="Enter coordinates"
            onPress={() => setIsEnteringCoordinates(true)}
          />
          {!failure && restoreButton}
        </>
      }
    >
      <Hint icon="lock-closed-outline" text="Your location is read only while the app is open." />
      <SavedSpotList />
      {failure && restoreButton}
      {isEnteringCoordinates && (
        <CoordinatesSheet onClose={() => setIsEnteringCoordinates(false)} />
      )}
      <ImportSheet backupImport={backupImport} />
    </OnboardingStep>
  );
}
