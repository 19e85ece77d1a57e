import { useEffect } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectFinds } from '../store/selectors/finds';
import { selectUserId } from '../store/slices/session';
import { warmSearchText } from '../utils/logbookSearch';

/** About 5 ms of work without a JIT compiler, which fits in a frame. */
const SLICE_SIZE = 250;

/**
 * Normalises the finds' text between frames, so that no search's first keystroke pays for it.
 * It is a component so that a change of the finds does not render its parent.
 */
export function SearchWarmUp(): null {
  const finds = useAppSelector(selectFinds);
  const userId = useAppSelector(selectUserId) ?? '';

  useEffect(() => {
    let timer = setTimeout(() => warmSlice(0), 0);
    function warmSlice(startIndex: number): void {
      const endIndex = startIndex + SLICE_SIZE;
      warmSearchText(finds.slice(startIndex, endIndex), userId);
      if (endIndex < finds.length) {
        timer = setTimeout(() => warmSlice(endIndex), 0);
      }
    }
    return () => clearTimeout(timer);
  }, [finds, userId]);

  return null;
}
