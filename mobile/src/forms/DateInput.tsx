import { formatDate, fromLocalDate, toLocalDate, type CalendarDate } from '@movematch/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { Button, Icon, Text, Touchable } from '@/ui';
import { boxClasses } from './FieldFrame';

export interface DateInputProps {
  label: string;
  /** Empty until a date is chosen. */
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onBlur: () => void;
  hasError: boolean;
  /** Where the picker opens while there is no value. */
  opensAt?: CalendarDate;
}

export function DateInput({ label, value, onChange, onBlur, hasError, opensAt }: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const shown = value || opensAt || fromLocalDate(new Date());
  const text = value ? formatDate(value) : t('common.chooseDate');

  const open = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const finish = (date?: CalendarDate): void => {
    setIsOpen(false);
    if (date) onChange(date);
    onBlur();
  };
  // Android shows a dialog that closes itself. iOS shows wheels in place, which report every turn.
  const isInline = Platform.OS === 'ios';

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
          display={isInline ? 'spinner' : 'default'}
          value={toLocalDate(shown)}
          onValueChange={(_, date) => (isInline ? onChange : finish)(fromLocalDate(date))}
          onDismiss={() => finish()}
        />
      )}
      {isOpen && isInline && <Button kind="secondary" label={t('common.done')} onPress={() => finish(shown)} />}
    </>
  );
}
