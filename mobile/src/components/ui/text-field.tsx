import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { ROW_GAP, TOUCH_TARGET } from '@/constants/layout';
import { TYPE_SCALE } from '@/constants/typography';
import { useColours } from '@/hooks/use-theme';
import { Field, InputBox } from './field';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function Input(props: InputProps) {
  const colours = useColours();
  return (
    <TextInput
      placeholderTextColor={colours.muted}
      cursorColor={colours.accentText}
      keyboardAppearance={colours.dark ? 'dark' : 'light'}
      style={[styles.input, props.multiline && styles.multiline, { color: colours.text }]}
      {...props}
    />
  );
}

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A control at the end of the box. */
  accessory?: ReactNode;
}

export function TextField({ label, hint, error, accessory, ...input }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox invalid={error !== undefined}>
        <Input aria-label={label} {...input} />
        {accessory}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  // No line height: with one, iOS sets a single line of input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: ROW_GAP,
    paddingVertical: 0,
    fontSize: TYPE_SCALE.body.fontSize,
    fontFamily: TYPE_SCALE.body.fontFamily,
  },
  multiline: { minHeight: 88, paddingVertical: ROW_GAP, textAlignVertical: 'top' },
});
