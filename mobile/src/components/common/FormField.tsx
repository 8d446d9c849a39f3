import { type ReactNode, useContext, useRef, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { RADIUS, SPACING, TYPOGRAPHY } from '../../styles/theme';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FocusedFieldContext } from './FormScrollView';

interface FormFieldProps<Input extends FieldValues, Output> extends TextInputProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
}

/** A labelled text input of a `useSchemaForm` form, with its error beside it. */
export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  style,
  ...inputProps
}: FormFieldProps<Input, Output>): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const containerRef = useRef<View>(null);
  const focusedFieldRef = useContext(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <AppText variant="captionStrong">{label}</AppText>
      <TextInput
        ref={field.ref}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        accessibilityHint={errorMessage ?? hint}
        value={String(field.value ?? '')}
        onChangeText={field.onChange}
        onFocus={() => {
          setIsFocused(true);
          focusedFieldRef.current = containerRef.current;
        }}
        onBlur={() => {
          setIsFocused(false);
          if (focusedFieldRef.current === containerRef.current) focusedFieldRef.current = null;
          field.onBlur();
        }}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          fieldState.invalid && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
