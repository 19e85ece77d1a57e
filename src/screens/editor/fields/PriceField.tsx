import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { TextField } from '../../../components/TextField';
import { Typography } from '../../../components/Typography';
import type { PriceUnit } from '../../../services/apiTypes';
import type { Draft } from '../../../store/drafts/draft';
import { parseDraftPrice } from '../../../store/drafts/validation';
import { formatPrice } from '../../../utils/price';
import { useDraftSelector, useEditFields, useFieldError } from '../editorContext';
import { CurrencyButton } from './CurrencyButton';
import { useSuggestedMark } from './SuggestedMark';
import { SuggestionOffer } from './SuggestionOffer';

const PRICE_UNITS: PriceUnit[] = ['kg', 'g', 'lb', 'litre', 'piece', 'dozen', 'bunch', 'case'];

function formatDraftPrice(draft: Draft): string | null {
  const parsed = parseDraftPrice(draft);
  return 'price' in parsed ? formatPrice(parsed.price) : null;
}

function UnitChips(): ReactElement {
  const editFields = useEditFields();
  const selectedUnit = useDraftSelector(draft => draft.fields.priceUnit);
  return (
    <ChipRow>
      {PRICE_UNITS.map(unit => (
        <Chip
          key={unit}
          label={`per ${unit}`}
          isSelected={unit === selectedUnit}
          onPress={() => editFields({ priceUnit: unit === selectedUnit ? null : unit })}
        />
      ))}
    </ChipRow>
  );
}

export function PriceField(): ReactElement {
  const editFields = useEditFields();
  const [isFocused, setIsFocused] = useState(false);
  const amount = useDraftSelector(draft => draft.fields.priceAmount);
  const formattedPrice = useDraftSelector(formatDraftPrice);
  // "1 5" is only invalid until it becomes "1 500", so the error waits for the chef to finish.
  const error = useFieldError('price', !isFocused);
  const suggestedMark = useSuggestedMark('price');

  return (
    <View className="gap-1.5">
      <TextField
        label="Price"
        aria-label="Price amount"
        labelAccessory={suggestedMark}
        error={error}
        icon={Tag}
        accessory={<CurrencyButton />}
        placeholder="Optional"
        inputMode="decimal"
        enterKeyHint="done"
        autoComplete="off"
        value={amount}
        onChangeText={priceAmount => editFields({ priceAmount })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {formattedPrice ? (
        <Typography variant="caption" color="textSecondary" aria-live="polite">
          The fleet will see <Typography variant="captionStrong">{formattedPrice}</Typography>
        </Typography>
      ) : null}
      <SuggestionOffer name="price" />
      <UnitChips />
    </View>
  );
}
