import { type ReactElement, type Ref, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import type { Visit } from '../../services/apiTypes';
import { limits } from '../../services/limits.generated';
import { useAppSelector } from '../../store/hooks';
import { selectFleet } from '../../store/slices/fleet';
import { getLengthError } from '../../utils/text';

const MAX_NOTE_LENGTH = limits.UpdateVisitRequest.note.maxLength;

const OUTCOME_OPTIONS: { value: Visit['outcome']; label: string }[] = [
  { value: 'found', label: 'It was there' },
  { value: 'not_found', label: "It wasn't there" },
];

export interface VisitValues {
  outcome: Visit['outcome'];
  note: string;
}

interface VisitFormProps {
  initialValues: VisitValues;
  noteRef: Ref<TextInput>;
  onChange: (values: VisitValues) => void;
  onSave: () => void;
  onRemove: () => void;
}

/** Holds the text itself: a sheet passes props down a frame late, which makes the cursor jump. */
export function VisitForm(props: VisitFormProps): ReactElement {
  const { initialValues, noteRef, onChange, onSave, onRemove } = props;
  const fleetName = useAppSelector(state => selectFleet(state)?.name) ?? 'your fleet';
  const [values, setValues] = useState(initialValues);
  const error = getLengthError(values.note, MAX_NOTE_LENGTH);

  const changeValues = (changes: Partial<VisitValues>): void => {
    const nextValues = { ...values, ...changes };
    setValues(nextValues);
    onChange(nextValues);
  };

  return (
    <View className="gap-4">
      <SegmentedControl
        label="Was it there?"
        role="radio"
        options={OUTCOME_OPTIONS}
        value={values.outcome}
        onChange={outcome => changeValues({ outcome })}
      />
      <TextField
        ref={noteRef}
        label="Note (optional)"
        placeholder="Price, quality, who to ask for"
        hint={`Everyone in ${fleetName} can read this note.`}
        error={error}
        lengthLimit={MAX_NOTE_LENGTH}
        multiline
        autoCapitalize="sentences"
        autoComplete="off"
        value={values.note}
        onChangeText={note => changeValues({ note })}
      />
      <View className="flex-row gap-2.5">
        <Button label="Remove visit" variant="danger" onPress={onRemove} className="flex-1" />
        <Button label="Save" isDisabled={Boolean(error)} onPress={onSave} className="flex-1" />
      </View>
    </View>
  );
}
