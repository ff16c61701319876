import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTranslate } from '@/i18n';
import { usePalette } from '@/theme';
import { IconButton } from '@/ui';
import { boxClasses, FieldFrame, type Labelling } from './FieldFrame';
import type { FocusTargetProps } from './FocusTarget';

interface TextBoxProps extends Labelling, TextInputProps, Pick<FocusTargetProps, 'ref'> {
  error?: string;
}

/** A labelled text input outside a form, such as a search box. In a form, use `TextField`. */
export function TextBox({
  label,
  hint,
  optional,
  error,
  secureTextEntry,
  multiline,
  ref,
  ...input
}: TextBoxProps): ReactNode {
  const t = useTranslate();
  const [isRevealed, setIsRevealed] = useState(false);
  const box = useRef<TextInput>(null);
  return (
    <FieldFrame ref={ref} input={box} label={label} hint={hint} optional={optional} error={error}>
      <View className="justify-center">
        <TextInput
          ref={box}
          aria-label={label}
          aria-invalid={Boolean(error)}
          secureTextEntry={secureTextEntry && !isRevealed}
          multiline={multiline}
          placeholderTextColor={usePalette().quiet}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={`w-full py-3 font-regular text-input text-ink ${boxClasses(Boolean(error))} ${multiline ? 'min-h-28 web:[field-sizing:content]' : ''} ${secureTextEntry ? 'pr-12' : ''}`}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            colour="second"
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
            className="absolute right-1"
          />
        )}
      </View>
    </FieldFrame>
  );
}
