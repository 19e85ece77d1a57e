import type { ReactElement } from 'react';
import { HighlightedText } from '../../components/HighlightedText';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/slices/session';
import type { LogbookEntry } from '../../utils/logbook';
import { listPassages } from '../../utils/logbookSearch';

interface MatchingPassagesProps {
  entry: LogbookEntry;
  words: string[];
}

/** Shows why `entry` matches when the reason is in a note that its row leaves out. */
export function MatchingPassages({ entry, words }: MatchingPassagesProps): ReactElement {
  const userId = useAppSelector(selectUserId) ?? '';
  return (
    <>
      {listPassages(entry, words, userId).map(({ label, text }, index) => (
        <Typography key={index} variant="caption" numberOfLines={2} className="pt-1">
          <Typography variant="captionStrong" color="textSecondary">
            {label}:{' '}
          </Typography>
          <HighlightedText text={text} words={words} />
        </Typography>
      ))}
    </>
  );
}
