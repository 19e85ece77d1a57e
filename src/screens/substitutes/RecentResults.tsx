import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Typography } from '../../components/Typography';
import type { SubstituteResult } from '../../services/apiTypes';
import { formatDay } from '../../utils/dates';
import { listConditions } from '../../utils/exclusions';
import { joinParts } from '../../utils/text';

interface RecentResultsProps {
  results: SubstituteResult[];
  onSelect: (result: SubstituteResult) => void;
}

function describeResult(result: SubstituteResult): string {
  return (
    joinParts(...listConditions(result)) || result.suggestions.map(({ name }) => name).join(', ')
  );
}

export function RecentResults({ results, onSelect }: RecentResultsProps): ReactElement | null {
  if (results.length === 0) {
    return null;
  }
  return (
    <View className="gap-2 pt-1">
      <SectionLabel>Recent</SectionLabel>
      <ListGroup>
        {results.map(result => (
          <ListRow
            key={result.id}
            label={result.ingredient}
            description={describeResult(result)}
            accessory={
              <Typography variant="caption" color="textSecondary">
                {formatDay(result.createdAt)}
              </Typography>
            }
            onPress={() => onSelect(result)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
