import { type ReactElement, useState } from 'react';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { getDraftCurrency } from '../../../store/drafts/draft';
import { useDraftSelector, useEditFields } from '../editorContext';
import { CurrencyList } from './CurrencyList';
import { SelectButton } from './SelectButton';

export function CurrencyButton(): ReactElement {
  const editFields = useEditFields();
  const currency = useDraftSelector(getDraftCurrency);
  const localCurrency = useDraftSelector(draft => draft.localCurrency);
  const [isOpen, setIsOpen] = useState(false);

  const selectCurrency = (priceCurrency: string): void => {
    editFields({ priceCurrency });
    setIsOpen(false);
  };

  return (
    <>
      <SelectButton
        accessibilityLabel={currency ? `Currency: ${currency}` : 'Choose currency'}
        onPress={() => setIsOpen(true)}
      >
        <Typography variant="label" color={currency ? 'text' : 'textSecondary'} className="pl-1.5">
          {currency ?? 'Currency'}
        </Typography>
      </SelectButton>
      <Sheet isFullHeight isOpen={isOpen} onClose={() => setIsOpen(false)} title="Currency">
        <CurrencyList selectedCode={currency} localCode={localCurrency} onSelect={selectCurrency} />
      </Sheet>
    </>
  );
}
