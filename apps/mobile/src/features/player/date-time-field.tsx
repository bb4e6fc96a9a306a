import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { TimeSpan } from '@tornado/model/archive-api';
import { Platform } from 'react-native';

import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useTheme } from '../../ui/theme';
import { createTimeFormat } from '../settings/time-format';

export interface DateTimeFieldProps {
  /** Null while a typed date is incomplete, which only the web allows. */
  timeMs: number | null;
  /** The IANA zone in which the user reads and enters the time. */
  timeZone: string;
  allowedSpan: TimeSpan;
  onChange: (timeMs: number | null) => void;
}

/** The platform's own date and time pickers. */
export function DateTimeField(props: DateTimeFieldProps) {
  return (
    <Card variant="rows">
      <PickerRow {...props} mode="date" />
      <PickerRow {...props} mode="time" />
    </Card>
  );
}

function PickerRow(props: DateTimeFieldProps & { mode: 'date' | 'time' }) {
  const { mode, timeZone, allowedSpan, onChange } = props;
  const timeMs = props.timeMs ?? allowedSpan.endTimeMs;
  const { name: themeName, colors } = useTheme();
  const rowProps = { title: mode === 'date' ? 'Date' : 'Time', hasDivider: mode === 'time' };
  const pickerProps = {
    mode,
    value: new Date(timeMs),
    timeZoneName: timeZone,
    minimumDate: new Date(allowedSpan.startTimeMs),
    maximumDate: new Date(allowedSpan.endTimeMs),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  if (Platform.OS === 'ios') {
    const picker = (
      <DateTimePicker
        {...pickerProps}
        testID={`${mode}-picker`}
        display="compact"
        themeVariant={themeName}
        accentColor={colors.accent}
      />
    );
    return <ListRow {...rowProps} trailing={picker} />;
  }

  const { formatDate, formatTime } = createTimeFormat(timeZone);
  return (
    <ListRow
      {...rowProps}
      value={mode === 'date' ? formatDate(timeMs) : formatTime(timeMs)}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
