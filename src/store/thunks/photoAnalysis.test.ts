import axios from 'axios';
import { buildMediaItem } from '../../../test-utils/factories';
import { createScenario } from '../../../test-utils/scenario';
import { startStore } from '../../../test-utils/startStore';
import { startEditDraft } from './drafts';
import { analyseDraftPhoto } from './photoAnalysis';

async function analyseUploadedPhoto() {
  const scenario = await createScenario();
  const adapter = jest.fn(axios.getAdapter(axios.defaults.adapter));
  axios.defaults.adapter = adapter;
  const photo = buildMediaItem();
  const find = scenario.addFind({ media: [photo] });
  const store = await startStore(scenario);
  store.dispatch(startEditDraft(find.id));
  await store.dispatch(analyseDraftPhoto(find.id, photo.id, new AbortController().signal));
  const request = adapter.mock.calls.flat().find(({ url }) => url === '/photo-analyses');
  return { device: scenario.device, photo, request };
}

it('sends one photo with the place and the month, and no position', async () => {
  const { photo, request } = await analyseUploadedPhoto();

  expect(JSON.parse(request?.data)).toEqual({
    imageBase64: Buffer.from(photo.id).toString('base64'),
    placeLabel: 'Antibes, France',
    month: new Date().getMonth() + 1,
  });
});

it('reduces the photo to a long edge of 1280 px', async () => {
  const { device } = await analyseUploadedPhoto();

  expect(device.adapters.imageResizer.resizeToJpeg).toHaveBeenCalledWith(
    expect.any(String),
    1280,
    expect.any(Number),
  );
});

it('gives the request a timeout of 20 seconds', async () => {
  const { request } = await analyseUploadedPhoto();

  expect(request?.timeout).toBe(20_000);
});

it('leaves no working file behind', async () => {
  const { device } = await analyseUploadedPhoto();

  expect([...device.files.documents.keys()].filter(path => path.includes('/analysis/'))).toEqual(
    [],
  );
});
