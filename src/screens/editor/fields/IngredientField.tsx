import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Typography } from '../../../components/Typography';
import { acceptSuggestion, getSuggestion } from '../../../store/drafts/suggestions';
import { useDraftSelector, useUpdateDraft } from '../editorContext';
import { DraftTextField } from './DraftTextField';

/** The other names that the analysis considered, until the chef edits the suggested one. */
function AlternativeNames(): ReactElement | null {
  const update = useUpdateDraft();
  const names = useDraftSelector(draft => draft.analysis?.ingredientNames);
  const suggestion = useDraftSelector(draft => getSuggestion(draft, 'ingredient'));
  const alternatives = names?.filter(name => name !== suggestion?.values.ingredient) ?? [];

  if (!suggestion || alternatives.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      <View className="justify-center">
        <Typography variant="caption" color="textSecondary">
          Or is it
        </Typography>
      </View>
      {alternatives.map(ingredient => (
        <Chip
          key={ingredient}
          label={ingredient}
          onPress={() => update(draft => acceptSuggestion(draft, 'ingredient', { ingredient }))}
        />
      ))}
    </ChipRow>
  );
}

export function IngredientField(): ReactElement {
  return (
    <DraftTextField
      name="ingredient"
      label="Ingredient"
      placeholder="What did you find?"
      autoCapitalize="sentences"
      enterKeyHint="done"
    >
      <AlternativeNames />
    </DraftTextField>
  );
}
