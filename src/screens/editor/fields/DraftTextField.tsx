import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TextField } from '../../../components/TextField';
import { getMaxLength, type TextFieldName } from '../../../store/drafts/validation';
import { useDraftSelector, useEditFields, useFieldError } from '../editorContext';
import { useSuggestedMark } from './SuggestedMark';
import { SuggestionOffer } from './SuggestionOffer';

const SUGGESTIBLE_NAMES = ['ingredient', 'supplierName', 'notesQuality'] as const;

interface DraftTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'value'> {
  name: TextFieldName;
  /** Shown below the input. */
  children?: ReactNode;
}

export function DraftTextField({
  name,
  children,
  ...inputProps
}: DraftTextFieldProps): ReactElement {
  const editFields = useEditFields();
  const value = useDraftSelector(draft => draft.fields[name]);
  const error = useFieldError(name, value.trim() !== '');
  const suggestionKey = SUGGESTIBLE_NAMES.find(key => key === name) ?? null;
  const suggestedMark = useSuggestedMark(suggestionKey);

  return (
    <View className="gap-1.5">
      <TextField
        value={value}
        onChangeText={text => editFields({ [name]: text })}
        error={error}
        lengthLimit={getMaxLength(name)}
        labelAccessory={suggestedMark}
        autoComplete="off"
        {...inputProps}
      />
      {suggestionKey && <SuggestionOffer name={suggestionKey} />}
      {children}
    </View>
  );
}
