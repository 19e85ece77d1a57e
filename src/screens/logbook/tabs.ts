import type { LogbookTab } from '../../navigation/routes';

export const TABS: LogbookTab[] = ['explored', 'finds', 'visits'];

export const TAB_LABELS: Record<LogbookTab, string> = {
  explored: 'Explored',
  finds: 'My finds',
  visits: 'Visits',
};
