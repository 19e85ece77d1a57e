import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { CategoryFan } from '../../components/CategoryFan';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import type { LogbookTab } from '../../navigation/routes';
import { LogbookSkeleton } from './LogbookSkeleton';
import type { LogbookDownload } from './useLogbookDownload';

const EMPTY_HINTS: Record<LogbookTab, string> = {
  explored: 'Every find that you open is kept here.',
  finds: 'Your finds and drafts are kept here.',
  visits: 'Open a find and tap Confirm visit when you are at the stall.',
};

const DOWNLOAD_HINTS = {
  offline: 'It will download when the connection returns.',
  failed: 'Something went wrong on our side. Try again in a moment.',
};

interface LogbookPlaceholderProps {
  tab: LogbookTab;
  download: LogbookDownload;
}

/** Fills a tab that has no entries, or none yet. */
export function LogbookPlaceholder({ tab, download }: LogbookPlaceholderProps): ReactElement {
  const navigation = useNavigation();
  const { openNewFind } = useOpenEditor();

  if (download.status === 'loading') {
    return <LogbookSkeleton />;
  }
  if (download.status !== 'complete') {
    return (
      <EmptyState
        illustration={<IconCircle icon={CloudOff} tone="warning" />}
        title="Your logbook isn't on this phone yet"
        message={DOWNLOAD_HINTS[download.status]}
        action={{ label: 'Retry', variant: 'secondary', onPress: download.refresh }}
      />
    );
  }
  const openMap = (): void => navigation.navigate('Tabs', { screen: 'Map' });
  return (
    <EmptyState
      illustration={<CategoryFan />}
      title="Your logbook is empty"
      message={EMPTY_HINTS[tab]}
      action={
        tab === 'finds'
          ? { label: 'Log a find', icon: Plus, onPress: () => openNewFind() }
          : { label: 'Open the map', icon: MapIcon, onPress: openMap }
      }
    />
  );
}
