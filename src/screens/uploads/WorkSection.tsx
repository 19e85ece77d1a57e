import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { SectionLabel } from '../../components/SectionLabel';
import type { UnsentWork } from '../../store/selectors/unsentWork';
import { getFindName } from './descriptions';
import { FindHeading } from './FindHeading';
import { OperationRow } from './OperationRow';
import { UploadRow } from './UploadRow';
import type { Removal } from './useRemoval';

interface WorkSectionProps {
  title: string;
  unsentWork: UnsentWork[];
  onRemove: (removal: Removal) => void;
}

/** One card for each find. It renders nothing without any. */
export function WorkSection({
  title,
  unsentWork,
  onRemove,
}: WorkSectionProps): ReactElement | null {
  if (unsentWork.length === 0) {
    return null;
  }
  return (
    <View className="gap-2.5">
      <SectionLabel>{title}</SectionLabel>
      {unsentWork.map(({ findId, find, operations, uploads }) => (
        <ListGroup key={findId}>
          <FindHeading find={find} />
          {operations.map(operation => (
            <OperationRow
              key={operation.sequence}
              operation={operation}
              findName={getFindName(find)}
              onRemove={onRemove}
            />
          ))}
          {uploads.map(upload => (
            <UploadRow key={upload.item.id} upload={upload} onRemove={onRemove} />
          ))}
        </ListGroup>
      ))}
    </View>
  );
}
