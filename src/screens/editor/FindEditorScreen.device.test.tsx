import { screen, waitFor } from '@testing-library/react-native';
import { buildDraft } from '../../../test-utils/draftFactories';
import { pressButton, renderEditor } from '../../../test-utils/editorDriver';
import { ANTIBES } from '../../../test-utils/factories';
import { renderApp } from '../../../test-utils/renderApp';
import { createScenario, type Scenario } from '../../../test-utils/scenario';
import { draftStored } from '../../store/slices/drafts';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

describe('GPS', () => {
  it('gets a fix on a second try after a timeout', async () => {
    const { getCurrentPosition } = scenario.device.adapters.geolocation;
    getCurrentPosition.mockResolvedValue({ status: 'timeout' });
    await renderEditor(scenario);
    getCurrentPosition.mockResolvedValue({
      status: 'located',
      position: ANTIBES,
      accuracyMeters: 12,
    });

    await pressButton('Try GPS again');

    expect(await screen.findByText('From GPS · within 12 m')).toBeOnTheScreen();
  });

  it('gets a fix on returning from the system settings with permission', async () => {
    scenario.device.permissionStatuses.location = 'denied';
    await renderEditor(scenario);
    scenario.device.permissionStatuses.location = 'granted';

    scenario.device.setAppState('active');

    expect(await screen.findByText('From GPS · within 8 m')).toBeOnTheScreen();
  });

  it("names an offline fix after the fleet's nearest find", async () => {
    scenario.addFind();
    await renderApp(scenario);
    scenario.device.setConnected(false);

    await pressButton('New find');

    expect(await screen.findByText('Near Antibes, France')).toBeOnTheScreen();
  });

  it('does not pin a resumed draft at the present position', async () => {
    const app = await renderApp(scenario);
    const draft = buildDraft({ ingredient: 'Saffron' });
    app.store.dispatch(draftStored(draft));

    await app.navigate('FindEditor', { draftId: draft.id });

    expect(
      screen.getByRole('button', { name: /^Choose location. No location yet/ }),
    ).toBeOnTheScreen();
  });
});

describe('media', () => {
  it('offers text-only logging and the system settings when the camera is denied', async () => {
    scenario.device.permissionStatuses.camera = 'denied';
    await renderEditor(scenario);

    await pressButton('Take photo');

    expect(await screen.findByText('You can still log it as text only.')).toBeOnTheScreen();
    await pressButton('Settings');
    expect(scenario.device.adapters.permissions.openSystemSettings).toHaveBeenCalled();
  });

  it('refuses a 45-second gallery video with the reason and keeps the photo beside it', async () => {
    const { adapters, createPickedFile } = scenario.device;
    const files = [createPickedFile({ kind: 'video', durationSec: 45 }), createPickedFile()];
    adapters.mediaPicker.pickFromGallery.mockResolvedValue({ status: 'picked', files });
    const editor = await renderEditor(scenario);

    await pressButton('Gallery');

    expect(await screen.findByText('That video is 45 seconds long')).toBeOnTheScreen();
    await waitFor(() =>
      expect(editor.listDrafts()).toMatchObject([{ media: [{ kind: 'photo' }] }]),
    );
  });

  it('says that a gallery photo is pinned where the chef is now', async () => {
    await renderEditor(scenario);

    await pressButton('Gallery');

    expect(await screen.findByText('Antibes, France · where you are now')).toBeOnTheScreen();
  });
});
