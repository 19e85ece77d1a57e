import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pause from 'lucide-react-native/icons/pause';
import type { SyncState } from '../store/selectors/syncStates';

interface SyncStateDisplay {
  label: string;
  icon: LucideIcon;
  tone: 'warning' | 'danger';
}

/** Returns the words, icon and tone of `state`, which are also the props of its `Badge`. */
export function describeSyncState(state: SyncState): SyncStateDisplay {
  switch (state.status) {
    case 'queued':
      return { label: 'Waiting to send', icon: Clock, tone: 'warning' };
    case 'held':
      return { label: 'Upload on hold', icon: Pause, tone: 'warning' };
    case 'uploading':
      return {
        label: `Uploading ${state.itemNumber} of ${state.itemCount}`,
        icon: CloudUpload,
        tone: 'warning',
      };
    case 'failed':
      return { label: "Couldn't send", icon: CircleAlert, tone: 'danger' };
  }
}
