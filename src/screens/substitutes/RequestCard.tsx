import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { Typography } from '../../components/Typography';
import { describeExclusion, toggleExclusion } from '../../utils/exclusions';
import { formatCount } from '../../utils/text';
import { ExclusionsSheet } from './ExclusionsSheet';
import { FORM_LIMITS } from './substituteForm';
import type { RequestAvailability } from './useRequestAvailability';
import type { SubstituteRequest } from './useSubstituteRequest';

const LOW_QUOTA_COUNT = 10;

interface RequestCardProps {
  request: SubstituteRequest;
  availability: RequestAvailability;
}

export function RequestCard({ request, availability }: RequestCardProps): ReactElement {
  const { form, errors, result, isLoading, changeForm, submit } = request;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const contextInputRef = useRef<TextInput>(null);
  const isAvailable = availability.status === 'available';
  const remainingCount = (isAvailable ? availability.remainingCount : undefined) ?? Infinity;
  const setExclusions = (excludedIngredients: string[]): void =>
    changeForm({ excludedIngredients });

  return (
    <Card className="gap-3 p-3.5">
      <TextField
        label="Can't get"
        placeholder="Which ingredient?"
        value={form.ingredient}
        error={errors.ingredient}
        lengthLimit={FORM_LIMITS.ingredient.maxLength}
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="next"
        onChangeText={ingredient => changeForm({ ingredient })}
        onSubmitEditing={() => contextInputRef.current?.focus()}
      />
      <TextField
        ref={contextInputRef}
        label="For which dish? (optional)"
        placeholder="e.g. scones or a dressing"
        value={form.context}
        error={errors.context}
        lengthLimit={FORM_LIMITS.context.maxLength}
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="go"
        onChangeText={context => changeForm({ context })}
        onSubmitEditing={isAvailable ? submit : undefined}
      />
      <View className="flex-row flex-wrap gap-2">
        {form.excludedIngredients.map(exclusion => (
          <Chip
            key={exclusion}
            label={describeExclusion(exclusion)}
            icon={Check}
            isSelected
            onPress={() => setExclusions(toggleExclusion(form.excludedIngredients, exclusion))}
          />
        ))}
        <Chip label="Must avoid" icon={Plus} onPress={() => setIsSheetOpen(true)} />
      </View>
      {errors.excludedIngredients ? (
        <Typography role="alert" variant="caption" color="danger">
          {errors.excludedIngredients}
        </Typography>
      ) : null}
      {!result && (
        <Button
          label="Suggest substitutes"
          icon={Sparkles}
          isLoading={isLoading}
          isDisabled={!isAvailable}
          onPress={submit}
        />
      )}
      {remainingCount < LOW_QUOTA_COUNT && (
        <Typography variant="caption" color="textSecondary" className="text-center">
          {formatCount(remainingCount, 'request')} left today
        </Typography>
      )}
      <ExclusionsSheet
        isOpen={isSheetOpen}
        exclusions={form.excludedIngredients}
        onChange={setExclusions}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
