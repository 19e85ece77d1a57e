import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deleteFindRecord } from '../../../dev/fake-api/database';
import {
  fillRequiredFields,
  pressButton,
  renderEditor,
  typeText,
} from '../../../test-utils/editorDriver';
import { ANTIBES, buildMediaItem } from '../../../test-utils/factories';
import { createScenario, type Scenario } from '../../../test-utils/scenario';
import { selectDraftsById } from '../../store/slices/drafts';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

describe('logging', () => {
  it('names each missing field and logs nothing', async () => {
    scenario.device.permissionStatuses.location = 'denied';
    await renderEditor(scenario);

    await pressButton('Log find');

    expect(screen.getByText('Name the ingredient.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
    expect(screen.getByText('Choose where you found it.')).toBeOnTheScreen();
    await scenario.waitUntilIdle();
    expect(scenario.database.finds).toEqual([]);
  });

  it('logs one find on a double tap and removes its draft', async () => {
    const editor = await renderEditor(scenario);
    fillRequiredFields();
    const button = screen.getByRole('button', { name: 'Log find' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Find logged');
    await scenario.waitUntilIdle();
    expect(scenario.database.finds).toMatchObject([{ ingredient: 'Saffron', ...ANTIBES }]);
    expect(editor.listDrafts()).toEqual([]);
  });

  it('keeps the form when the phone cannot store the find', async () => {
    await renderEditor(scenario);
    fillRequiredFields();
    scenario.device.storage.isFull = true;

    await pressButton('Log find');

    expect(await screen.findByText("Couldn't save this find")).toBeOnTheScreen();
    expect(screen.getByLabelText('Ingredient')).toHaveDisplayValue('Saffron');
  });

  it('keeps the supplier, location and currency for another find here', async () => {
    scenario.addFind({ supplierName: 'Chez Odile' });
    const editor = await renderEditor(scenario);
    fillRequiredFields();
    await pressButton(/^Chez Odile · /);
    await pressButton('Currency: EUR');
    fireEvent.press(screen.getByRole('radio', { name: /US Dollar/ }));
    await pressButton('Log find');

    await pressButton('Log another here');

    expect(editor.listDrafts()).toMatchObject([
      {
        fields: { ingredient: '', supplierName: 'Chez Odile', priceCurrency: 'USD' },
        location: ANTIBES,
      },
    ]);
  });

  it("does not show the previous find's confirmation over the next one", async () => {
    await renderEditor(scenario);
    fillRequiredFields();
    await pressButton('Log find');
    await screen.findByText('Find logged');

    await pressButton('New find');

    expect(screen.queryByText('Find logged')).toBeNull();
  });

  it('shows how a typed amount is read', async () => {
    await renderEditor(scenario);

    typeText('Price amount', '1,250');

    expect(screen.getByText('€1,250.00')).toBeOnTheScreen();
  });
});

describe('typing', () => {
  it('renders neither the map nor the other fields', async () => {
    await renderEditor(scenario);
    typeText('Ingredient', 'S');
    await scenario.waitUntilIdle();
    // A host element gets a new props object whenever its component renders.
    const getProps = () => [
      screen.getByTestId('map', { includeHiddenElements: true }).props,
      screen.getByLabelText('Quality').props,
      screen.getByRole('button', { name: 'Log find' }).props,
    ];
    const propsBefore = getProps();

    typeText('Ingredient', 'Saffron');

    await scenario.waitUntilIdle();
    expect(getProps().map((props, index) => props === propsBefore[index])).toEqual([
      true,
      true,
      true,
    ]);
  });
});

describe('leaving', () => {
  it('leaves an untouched draft without a question and keeps nothing', async () => {
    const editor = await renderEditor(scenario);

    await pressButton('Close');

    await waitFor(() => expect(editor.listDrafts()).toEqual([]));
  });

  it.each([
    ['Save draft', 1],
    ['Discard', 0],
  ])('closes on %s and stores %i drafts', async (choice, expectedCount) => {
    const editor = await renderEditor(scenario);
    typeText('Ingredient', 'Saffron');
    await pressButton('Close');

    await pressButton(choice);

    expect(screen.queryByLabelText('Ingredient')).toBeNull();
    expect(editor.listDrafts()).toHaveLength(expectedCount);
  });

  it('restores nothing after a kill when the draft held only a GPS fix', async () => {
    const editor = await renderEditor(scenario);

    const { store } = await editor.restart();

    expect(selectDraftsById(store.getState())).toEqual({});
  });
});

describe('editing', () => {
  it('sends only the changed field and does not move the find', async () => {
    const find = scenario.addFind({
      lat: 39.57,
      lng: 2.65,
      priceAmount: '1.250',
      priceCurrency: 'KWD',
    });
    await renderEditor(scenario, find.id);
    typeText('Sourcing', 'Ask for Odile');

    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    await scenario.waitUntilIdle();
    const bodies = scenario.network.getRequests('PATCH /finds/*').map(({ body }) => body);
    expect(bodies).toEqual([{ notesSourcing: 'Ask for Odile' }]);
  });

  it('does not offer the photos of a find that was deleted meanwhile', async () => {
    const find = scenario.addFind({ media: [buildMediaItem()] });
    await renderEditor(scenario, find.id);

    deleteFindRecord(scenario.database, find);
    scenario.device.setAppState('active');

    await screen.findByText('This find has been deleted');
    expect(screen.queryByRole('button', { name: 'Analyse photo' })).toBeNull();
  });

  it('keeps the text as a new find when the find was deleted meanwhile', async () => {
    const find = scenario.addFind();
    await renderEditor(scenario, find.id);
    typeText('Sourcing', 'Ask for Odile');
    deleteFindRecord(scenario.database, find);
    scenario.device.setAppState('active');

    await pressButton('Keep as a new find');
    await pressButton('Log find');

    await waitFor(() =>
      expect(scenario.database.finds).toMatchObject([{ notesSourcing: 'Ask for Odile' }]),
    );
  });
});
