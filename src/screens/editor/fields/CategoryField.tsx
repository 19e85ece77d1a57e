import { type ReactElement, useState } from 'react';
import { useAdapters } from '../../../adapters/DeviceAdapters';
import { CategoryTile } from '../../../components/CategoryTile';
import { Field } from '../../../components/Field';
import { Typography } from '../../../components/Typography';
import { type Category, CATEGORY_LABELS } from '../../../utils/categories';
import { useDraftSelector, useEditFields, useFieldError } from '../editorContext';
import { CategoryGrid } from './CategoryGrid';
import { SelectButton } from './SelectButton';
import { useSuggestedMark } from './SuggestedMark';
import { SuggestionOffer } from './SuggestionOffer';

export function CategoryField(): ReactElement {
  const { haptics } = useAdapters();
  const editFields = useEditFields();
  const category = useDraftSelector(draft => draft.fields.category);
  const error = useFieldError('category');
  const suggestedMark = useSuggestedMark('category');
  const [isExpanded, setIsExpanded] = useState(false);

  const selectCategory = (selectedCategory: Category): void => {
    haptics.playFeedback('selection');
    // The grid stays open after a tap, so that the form does not move under the thumb.
    setIsExpanded(true);
    editFields({ category: selectedCategory });
  };

  return (
    <Field label="Category" labelAccessory={suggestedMark} error={error}>
      {category && !isExpanded ? (
        <SelectButton
          accessibilityLabel={`Category: ${CATEGORY_LABELS[category]}`}
          onPress={() => setIsExpanded(true)}
        >
          <CategoryTile category={category} iconSize={18} className="h-8 w-8 rounded-[10px]" />
          <Typography className="flex-1">{CATEGORY_LABELS[category]}</Typography>
        </SelectButton>
      ) : (
        <CategoryGrid selectedCategory={category} onSelect={selectCategory} />
      )}
      <SuggestionOffer name="category" />
    </Field>
  );
}
