import { formatDate, formatTimeOfDay, fromLocalDate, toLocalDate } from '@movematch/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTranslate } from '@/i18n';
import { Button, Icon, Text, Touchable } from '@/ui';
import { boxClasses } from './FieldFrame';

// Android shows a dialog that closes itself. iOS shows wheels in place, which report every turn.
const IS_INLINE = Platform.OS === 'ios';

const MODES = {
  date: {
    toDate: toLocalDate,
    fromDate: fromLocalDate,
    toText: formatDate,
    icon: 'calendar-outline',
    prompt: 'chooseDate',
  },
  time: {
    // On a day when no clock in Australia changes.
    toDate: (time: string) => new Date(`2027-01-15T${time}:00`),
    fromDate: (date: Date) => format(date, 'HH:mm'),
    toText: formatTimeOfDay,
    icon: 'time-outline',
    prompt: 'chooseTime',
  },
} as const;

export interface DateInputProps {
  /** The value is `YYYY-MM-DD` for a date, and `HH:mm` for a time of day. */
  mode?: keyof typeof MODES;
  label: string;
  /** Empty until a date is chosen. */
  value: string;
  onChange: (value: string) => void;
  onBlur: () => void;
  hasError: boolean;
  /** Where the picker opens while there is no value. */
  opensAt?: string;
  /** For a date decades away, which Android's calendar would otherwise reach a month at a time. */
  asksYearFirst?: boolean;
}

export function DateInput({
  mode = 'date',
  label,
  value,
  onChange,
  onBlur,
  hasError,
  opensAt,
  asksYearFirst,
}: DateInputProps): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const { toDate, fromDate, toText, icon, prompt } = MODES[mode];
  const shown = value || opensAt || fromDate(new Date());
  const text = value ? toText(value) : t(`common.${prompt}`);

  const open = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  // Given new handlers, Android's open dialog would jump back to the date that it opened on.
  const close = useCallback(() => {
    setIsOpen(false);
    onBlur();
  }, [onBlur]);
  const pick = useCallback(
    (_: unknown, date: Date) => {
      onChange(fromDate(date));
      if (!IS_INLINE) close();
    },
    [onChange, fromDate, close],
  );
  const confirm = (): void => {
    onChange(shown);
    close();
  };

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={open}
        className={`flex-row items-center gap-2 py-3 ${boxClasses(hasError)}`}
      >
        <Text colour={value ? 'ink' : 'quiet'} className="flex-1">
          {text}
        </Text>
        <Icon name={icon} />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          testID="date-picker"
          mode={mode}
          display={IS_INLINE ? 'spinner' : 'default'}
          value={toDate(shown)}
          startOnYearSelection={asksYearFirst}
          onValueChange={pick}
          onDismiss={close}
        />
      )}
      {isOpen && IS_INLINE && <Button kind="secondary" label={t('common.done')} onPress={confirm} />}
    </>
  );
}
