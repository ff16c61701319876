import { MAX_ROOMS, readQuantity } from '@movematch/domain';
import { useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { FieldNote, FocusTarget, type FieldProps } from '@/forms';
import { useTranslate } from '@/i18n';
import { IconButton, Text } from '@/ui';
import type { StepValues } from './stepForm';

interface RoomsFieldProps extends FieldProps<StepValues> {
  inHalves?: boolean;
}

/** A count that can be typed or stepped. It starts empty, so that a guess of ours is never saved by mistake. */
export function RoomsField({ control, name, label, inHalves = false }: RoomsFieldProps): ReactNode {
  const t = useTranslate();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text = String(value ?? '');
  const stepBy = (direction: 1 | -1): void => {
    const count = readQuantity(text) ?? 0;
    // No home has only half a bathroom.
    const step = inHalves && count + direction / 2 >= 1 ? 0.5 : 1;
    const nextStop = direction > 0 ? Math.floor(count / step) + 1 : Math.ceil(count / step) - 1;
    onChange(Math.max(0, Math.min(MAX_ROOMS, nextStop * step)));
  };
  const stepper = { colour: 'action-ink', className: 'bg-action-tint', repeats: true } as const;
  const box = useRef<TextInput>(null);

  return (
    <FocusTarget ref={ref} input={box}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text size="label" className="shrink">
          {label}
        </Text>
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="remove"
            label={t('profile.count.fewer', { label })}
            onPress={() => stepBy(-1)}
            {...stepper}
          />
          <TextInput
            ref={box}
            aria-label={label}
            aria-invalid={fieldState.invalid}
            inputMode={inHalves ? 'decimal' : 'numeric'}
            selectTextOnFocus
            value={text}
            onChangeText={onChange}
            onBlur={onBlur}
            className={`min-h-12 w-14 rounded-md border bg-field text-center font-medium text-input text-ink ${fieldState.invalid ? 'border-danger' : 'border-outline focus:border-action web:outline-action'}`}
          />
          <IconButton icon="add" label={t('profile.count.more', { label })} onPress={() => stepBy(1)} {...stepper} />
        </View>
      </View>
      <FieldNote error={fieldState.error?.message} />
    </FocusTarget>
  );
}
