import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
  /** The accessibility label. `TextField` also displays it. */
  label: string;
  error?: string | false;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered input box, without a visible label. */
export function Input({ label, error, leading, trailing, style, ...props }: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap="sm" style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </Row>
  );
}

export function FieldError({ message }: { message: string | false | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text variant="caption" color={colors.danger} role="alert">
      {message}
    </Text>
  );
}

/** A labelled input. `error` replaces `hint` below it. */
export function TextField({ hint, ...props }: InputProps & { hint?: string }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <Input {...props} />
      <FieldError message={props.error} />
      {!props.error && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    backgroundColor: colors.raised,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.control,
    paddingLeft: spacing.lg,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingRight: spacing.lg,
    color: colors.text,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 200, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
