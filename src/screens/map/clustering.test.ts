import { ANTIBES, buildFind, buildMediaItem } from '../../../test-utils/factories';
import { createViewport } from '../../../test-utils/fakeViews';
import { computeVisibleContent, getExpansionCamera } from './clustering';

const AREA = { width: 280, height: 500 };
const CANNES = { lat: 43.5513, lng: 7.0128 };
const FINDS_ACROSS_180 = [
  buildFind({ lat: -16.802, lng: 179.99 }),
  buildFind({ lat: -16.853, lng: -179.915 }),
];

function computePins(finds, zoom, center = ANTIBES, selectedFindId = null) {
  return computeVisibleContent(finds, createViewport({ center, zoom }), selectedFindId).pins;
}

it.each([
  [7, [2]],
  [11, [1, 1]],
])('at zoom %d groups two nearby towns as %j', (zoom, expectedCounts) => {
  const pins = computePins([buildFind(ANTIBES), buildFind(CANNES)], zoom);

  expect(pins.map(pin => pin.findCount)).toEqual(expectedCounts);
});

it('makes no pin for a find that is out of view', () => {
  expect(computePins([buildFind({ lat: 39.57, lng: 2.65 })], 11)).toEqual([]);
});

it('pictures a cluster with its newest photo', () => {
  const newestWithPhoto = buildFind({ createdAt: '2026-03-02', media: [buildMediaItem()] });
  const finds = [
    buildFind({ createdAt: '2026-03-01', media: [buildMediaItem()] }),
    newestWithPhoto,
    buildFind({ createdAt: '2026-03-03' }),
  ];

  expect(computePins(finds, 11)).toMatchObject([{ findCount: 3, find: newestWithPhoto }]);
});

it('lists every find of a large cluster', () => {
  const finds = Array.from({ length: 30 }, (_, day) => buildFind({ createdAt: `${day + 10}` }));

  const [cluster] = computePins(finds, 11);

  expect(new Set(cluster.listFinds())).toEqual(new Set(finds));
});

it('pictures a cluster with its selected find', () => {
  const [selected, other] = [buildFind(), buildFind({ media: [buildMediaItem()] })];

  const pins = computePins([other, selected], 11, ANTIBES, selected.id);

  expect(pins).toMatchObject([{ findCount: 2, find: selected }]);
});

it('shows the finds on both sides of 180° in a view from 179 to -179', () => {
  const viewport = {
    center: { lat: -16.8, lng: 180 },
    zoom: 10,
    bounds: { west: 179, south: -18, east: -179, north: -16 },
  };

  const { finds, pins } = computeVisibleContent(FINDS_ACROSS_180, viewport, null);

  expect(finds).toEqual(FINDS_ACROSS_180);
  expect(pins.map(pin => pin.position.lng)).toEqual([179.99, -179.915]);
});

it('merges finds across 180° into a cluster between them', () => {
  const pins = computePins(FINDS_ACROSS_180, 6, { lat: -16.8, lng: 179 });

  expect(pins).toMatchObject([{ findCount: 2, position: { lng: expect.closeTo(-179.9625) } }]);
});

it('expands a cluster to a camera that separates its finds', () => {
  const finds = [buildFind(ANTIBES), buildFind(CANNES)];

  const { center, zoom } = getExpansionCamera(computePins(finds, 7)[0], 7, AREA);

  expect(computePins(finds, zoom, center)).toHaveLength(2);
});

it('has no expansion for finds within GPS error of each other', () => {
  const finds = [buildFind(ANTIBES), buildFind({ lat: ANTIBES.lat + 0.0001 })];

  expect(getExpansionCamera(computePins(finds, 7)[0], 7, AREA)).toBeNull();
});

it('has no expansion at the closest zoom', () => {
  const finds = [0, 0.0002, -0.0002].map(offset => buildFind({ lat: ANTIBES.lat + offset }));

  expect(getExpansionCamera(computePins(finds, 18)[0], 18, AREA)).toBeNull();
});
