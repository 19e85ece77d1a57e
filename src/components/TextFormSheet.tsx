import { type ComponentProps, type ReactElement, type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';
import { type TextFormOptions, useTextForm } from '../hooks/useTextForm';
import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface TextFormProps extends TextFormOptions {
  field: Omit<ComponentProps<typeof TextField>, 'value'>;
  submitLabel: string;
  submitVariant?: ButtonVariant;
}

interface TextFormSheetProps extends TextFormProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Shown above the field, which then waits for a tap so that the keyboard does not cover it. */
  children?: ReactNode;
}

/** Mounts with the sheet's content, so each opening starts from `initialValue`. */
function TextForm({ field, submitLabel, submitVariant, ...options }: TextFormProps): ReactElement {
  const { fieldProps, submit, isPending } = useTextForm(options);
  return (
    <>
      <TextField enterKeyHint="done" onSubmitEditing={submit} {...field} {...fieldProps} />
      <Button
        label={submitLabel}
        variant={submitVariant}
        onPress={submit}
        isLoading={isPending}
        className="mt-1"
      />
    </>
  );
}

/** A sheet with one text field and the button that sends it. */
export function TextFormSheet({
  isOpen,
  onClose,
  title,
  children,
  field,
  ...formProps
}: TextFormSheetProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const focusField = (): void => inputRef.current?.focus();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      onOpened={children ? undefined : focusField}
    >
      {children}
      <TextForm {...formProps} field={{ ...field, ref: inputRef }} />
    </Sheet>
  );
}
