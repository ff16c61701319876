import { formatDate, fromLocalDate, toLocalDate, type CalendarDate } from '@movematch/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTranslate } from '@/i18n';
import { Button, Icon, Text, Touchable } from '@/ui';
import { boxClasses } from './FieldFrame';

// Android shows a dialog that closes itself. iOS shows wheels in place, which report every turn.
const IS_INLINE = Platform.OS === 'ios';

export interface DateInputProps {
  label: string;
  /** Empty until a date is chosen. */
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onBlur: () => void;
  hasError: boolean;
  /** Where the picker opens while there is no value. */
  opensAt?: CalendarDate;
  /** For a date decades away, which Android's calendar would otherwise reach a month at a time. */
  asksYearFirst?: boolean;
}

export function DateInput({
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
  const shown = value || opensAt || fromLocalDate(new Date());
  const text = value ? formatDate(value) : t('common.chooseDate');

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
      onChange(fromLocalDate(date));
      if (!IS_INLINE) close();
    },
    [onChange, close],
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
        <Icon name="calendar-outline" />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={IS_INLINE ? 'spinner' : 'default'}
          value={toLocalDate(shown)}
          startOnYearSelection={asksYearFirst}
          onValueChange={pick}
          onDismiss={close}
        />
      )}
      {isOpen && IS_INLINE && <Button kind="secondary" label={t('common.done')} onPress={confirm} />}
    </>
  );
}
