import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { addExclusions, ALLERGENS, DIETS, toggleExclusion } from '../../utils/exclusions';
import { getExclusionsError } from './substituteForm';

interface ExclusionsSheetProps {
  isOpen: boolean;
  exclusions: string[];
  onChange: (exclusions: string[]) => void;
  onClose: () => void;
}

export function ExclusionsSheet({
  isOpen,
  exclusions,
  onChange,
  onClose,
}: ExclusionsSheetProps): ReactElement {
  const [text, setText] = useState('');
  const exclusionsWithText = addExclusions(exclusions, text);
  const error = getExclusionsError(exclusionsWithText);

  // Typed text counts however the sheet closes: a dropped allergen would be a wrong result.
  const applyTextAndClose = (): void => {
    onChange(exclusionsWithText);
    setText('');
    onClose();
  };

  const renderChips = (names: string[]): ReactElement => (
    <View className="flex-row flex-wrap gap-2">
      {names.map(name => (
        <Chip
          key={name}
          label={name}
          icon={exclusions.includes(name) ? Check : undefined}
          isSelected={exclusions.includes(name)}
          onPress={() => onChange(toggleExclusion(exclusions, name))}
        />
      ))}
    </View>
  );

  return (
    <Sheet isOpen={isOpen} onClose={applyTextAndClose} title="Must avoid">
      <Field label="Ingredients">{renderChips(ALLERGENS)}</Field>
      <Field label="Diets">{renderChips(DIETS)}</Field>
      <TextField
        label="Anything else"
        placeholder="e.g. celery, raw onion"
        value={text}
        error={error}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={error ? undefined : applyTextAndClose}
      />
      <Button
        label="Done"
        isDisabled={Boolean(error)}
        onPress={applyTextAndClose}
        className="mt-1"
      />
    </Sheet>
  );
}
