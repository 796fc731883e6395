import { useState } from 'react';
import { useAttempt } from '@/hooks/use-action';
import { DialogFrame, type DialogProps } from './dialog';
import { useOwnLayer } from './overlay-layer';
import { TextField, type TextFieldProps } from './text-field';

interface Props extends Omit<DialogProps, 'onConfirm' | 'children'> {
  field: TextFieldProps;
  initialText?: string;
  /** A rejection shows under the field, and the text stays. */
  onConfirm: (text: string) => Promise<unknown>;
}

/** A dialog that asks for one line of text. */
export function PromptDialog({ field, initialText = '', onConfirm, ...dialog }: Props) {
  const { close } = useOwnLayer();
  const [text, setText] = useState(initialText);
  const confirm = useAttempt((typed: string) => onConfirm(typed).then(close));
  const submit = () => confirm.run(text);
  const change = (typed: string) => {
    setText(typed);
    confirm.clearError();
  };
  return (
    <DialogFrame {...dialog} busy={confirm.busy} onConfirm={submit}>
      <TextField
        autoFocus
        returnKeyType="done"
        {...field}
        value={text}
        error={confirm.error}
        onChangeText={change}
        onSubmitEditing={submit}
      />
    </DialogFrame>
  );
}
