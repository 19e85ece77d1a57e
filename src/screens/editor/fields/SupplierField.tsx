import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useMemo } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { listSuppliers, matchSuppliers } from '../../../store/drafts/nearby';
import { useAppSelector } from '../../../store/hooks';
import { selectFinds } from '../../../store/selectors/finds';
import { formatDistance } from '../../../utils/geo';
import { joinParts } from '../../../utils/text';
import { useDraftSelector, useEditFields } from '../editorContext';
import { DraftTextField } from './DraftTextField';

function SupplierChips(): ReactElement | null {
  const editFields = useEditFields();
  const finds = useAppSelector(selectFinds);
  const location = useDraftSelector(draft => draft.location);
  const query = useDraftSelector(draft => draft.fields.supplierName);
  const suppliers = useMemo(() => listSuppliers(finds, location), [finds, location]);
  const matches = matchSuppliers(suppliers, query);

  if (matches.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {matches.map(({ name, distanceMeters }) => (
        <Chip
          key={name}
          icon={MapPin}
          label={joinParts(name, distanceMeters !== null && formatDistance(distanceMeters))}
          onPress={() => editFields({ supplierName: name })}
        />
      ))}
    </ChipRow>
  );
}

export function SupplierField(): ReactElement {
  return (
    <DraftTextField
      name="supplierName"
      label="Supplier or stand"
      placeholder="Optional"
      icon={Store}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    >
      <SupplierChips />
    </DraftTextField>
  );
}
