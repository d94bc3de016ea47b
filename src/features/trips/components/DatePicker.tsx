import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { LocalDate } from '@/domain/time/localTime';
import { useTheme } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';

type Props = {
  title: string;
  date: LocalDate;
  onPick: (date: LocalDate) => void;
  onClose: () => void;
};

/** The native picker: Android's own dialog, or iOS's calendar in a sheet. */
export function DatePicker({ title, date, onPick, onClose }: Props): ReactElement {
  const { colors } = useTheme();
  // The picker works in the phone's zone, whatever the stop's zone is.
  const value = DateTime.fromISO(date).set({ hour: 12 }).toJSDate();

  function handleValueChange(_event: unknown, pickedValue: Date): void {
    onPick(DateTime.fromJSDate(pickedValue).toISODate() ?? date);
    if (Platform.OS === 'android') onClose();
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="date"
        value={value}
        onValueChange={handleValueChange}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={value}
        accentColor={colors.accentText}
        onValueChange={handleValueChange}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
