import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';
import {
  type Draft,
  getDraftCurrency,
  type Suggestion,
  type SuggestionKey,
} from '../../../store/drafts/draft';
import { acceptSuggestion, getSuggestion } from '../../../store/drafts/suggestions';
import { CATEGORY_LABELS } from '../../../utils/categories';
import { formatPrice } from '../../../utils/price';
import { useDraftSelector, useUpdateDraft } from '../editorContext';

const SUBJECTS: Record<SuggestionKey, string> = {
  ingredient: 'ingredient',
  category: 'category',
  notesQuality: 'quality notes',
  supplierName: 'supplier',
  price: 'price',
};

function describeSuggestion(draft: Draft, { key, values }: Suggestion): string | null {
  const suggestedDraft = { ...draft, fields: { ...draft.fields, ...values } };
  const { fields } = suggestedDraft;
  switch (key) {
    case 'category':
      return fields.category && CATEGORY_LABELS[fields.category];
    case 'price':
      return (
        formatPrice({ ...fields, priceCurrency: getDraftCurrency(suggestedDraft) }) ??
        fields.priceAmount
      );
    default:
      return fields[key];
  }
}

/** Offers a suggestion that differs from the chef's own entry. */
export function SuggestionOffer({ name }: { name: SuggestionKey }): ReactElement | null {
  const update = useUpdateDraft();
  const suggestion = useDraftSelector(draft => getSuggestion(draft, name));
  const text = useDraftSelector(draft =>
    suggestion?.status === 'offered' ? describeSuggestion(draft, suggestion) : null,
  );

  if (!suggestion || !text) {
    return null;
  }
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-input bg-accent-muted px-3.5 py-2">
      <Icon icon={Sparkles} size={16} color="accent" />
      <Typography variant="bodySmall" className="flex-1">
        {text}
      </Typography>
      <TextButton
        label="Use"
        accessibilityLabel={`Use the suggested ${SUBJECTS[name]}`}
        color="accent"
        onPress={() => update(draft => acceptSuggestion(draft, name, suggestion.values))}
      />
    </View>
  );
}
