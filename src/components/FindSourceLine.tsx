import type { ReactElement } from 'react';
import type { Find } from '../services/apiTypes';
import { getTownName } from '../utils/text';
import { HighlightedText } from './HighlightedText';
import { Typography } from './Typography';

interface FindSourceLineProps {
  find: Find;
  searchWords: string[];
}

/** A row's "Chez Odile · Antibes". It wraps during a search, so that no match is cut off. */
export function FindSourceLine({ find, searchWords }: FindSourceLineProps): ReactElement | null {
  const { supplierName, placeLabel } = find;
  const town = getTownName(placeLabel);
  if (!supplierName && !town) {
    return null;
  }
  return (
    <Typography
      variant="caption"
      color="textSecondary"
      numberOfLines={searchWords.length > 0 ? undefined : 1}
    >
      <HighlightedText text={supplierName ?? ''} words={searchWords} />
      {supplierName && town ? ' · ' : null}
      {town}
    </Typography>
  );
}
