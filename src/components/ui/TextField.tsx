import { useEffect, useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { FieldError } from './FieldError';
import { Text } from './Text';

/** Android opens no keyboard for a field that is focused before its dialog's window has focus. */
const AUTO_FOCUS_DELAY_MS = 200;

export interface TextFieldProps extends Omit<TextInputProps, 'className' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  /** Shown inside the field, such as "10/12". */
  counter?: string;
  /** Shown beside the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  counter,
  trailing,
  autoFocus = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-outline';

  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View className="gap-1.5">
      <Text variant="label" color="secondary" className="px-1">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        <View
          className={`flex-1 flex-row items-center rounded-md border bg-inset ${error ? 'border-danger' : validBorderClass}`}
        >
          <TextInput
            ref={inputRef}
            aria-label={label}
            disableFullscreenUI
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            selectionHandleColor={colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="min-h-12 min-w-0 flex-1 px-4 py-3 font-regular text-base text-primary"
            {...inputProps}
          />
          {counter !== undefined && (
            <Text variant="small" color="muted" className="pr-4">
              {counter}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}
