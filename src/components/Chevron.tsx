import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** Marks a row that opens something. */
export function Chevron(): ReactElement {
  return <Icon icon={ChevronRight} color="textSecondary" />;
}
