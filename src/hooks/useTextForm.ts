import { useState } from 'react';
import { type MessageOverrides, useAsyncAction } from './useAsyncAction';

export interface TextFormOptions {
  initialValue?: string;
  /** Returns the message for trimmed text that cannot be submitted. */
  validate: (text: string) => string | undefined;
  /** Receives the trimmed text. A rejection is shown as the field's error. */
  onSubmit: (text: string) => Promise<unknown>;
  messageOverrides?: MessageOverrides;
}

export interface TextForm {
  fieldProps: { value: string; onChangeText: (value: string) => void; error: string | undefined };
  submit: () => void;
  isPending: boolean;
}

/** The state of a form that has one text field and sends it to the server. */
export function useTextForm({
  initialValue = '',
  validate,
  onSubmit,
  messageOverrides,
}: TextFormOptions): TextForm {
  const [value, setValue] = useState(initialValue);
  const [validationError, setValidationError] = useState<string>();
  const { run, isPending, errorMessage, clearError } = useAsyncAction(onSubmit, messageOverrides);

  const onChangeText = (nextValue: string): void => {
    setValue(nextValue);
    setValidationError(undefined);
    clearError();
  };

  const submit = (): void => {
    const text = value.trim();
    const error = validate(text);
    setValidationError(error);
    if (!error) {
      void run(text);
    }
  };

  return {
    fieldProps: { value, onChangeText, error: validationError ?? errorMessage },
    submit,
    isPending,
  };
}
