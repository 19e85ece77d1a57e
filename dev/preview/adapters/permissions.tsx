import type { PermissionName, Permissions } from '../../../src/adapters/system';
import { getDeviceState, updateDeviceState } from '../deviceState';
import { PermissionFields } from '../panel/PermissionFields';
import { showSystemDialog } from '../system/showSystemDialog';

const STATE_KEYS = { location: 'locationPermission', camera: 'cameraPermission' } as const;

async function promptForPermission(name: PermissionName): Promise<void> {
  const isAllowed = await showSystemDialog<true>({
    title: `Allow Quayside to use your ${name}?`,
    dismissLabel: 'Don’t allow',
    renderContent: close => (
      <button className="system-action" onClick={() => close(true)}>
        Allow
      </button>
    ),
  });
  updateDeviceState({ [STATE_KEYS[name]]: isAllowed ? 'granted' : 'denied' });
}

export const permissions: Permissions = {
  getStatus: async name => getDeviceState()[STATE_KEYS[name]],

  async request(name) {
    if ((await permissions.getStatus(name)) === 'undetermined') {
      await promptForPermission(name);
    }
    return permissions.getStatus(name);
  },

  async openSystemSettings() {
    await showSystemDialog({
      title: 'Phone settings',
      dismissLabel: 'Done',
      renderContent: () => <PermissionFields />,
    });
    // AppState reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
