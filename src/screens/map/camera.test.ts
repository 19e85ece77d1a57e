import { ANTIBES, buildFind } from '../../../test-utils/factories';
import {
  fitCamera,
  fitRecentFinds,
  getScreenOffset,
  PORT_ZOOM,
  shiftSouth,
  WORLD_CAMERA,
} from './camera';

const AREA = { width: 280, height: 500 };
const CANNES = { lat: 43.5513, lng: 7.0128 };
const FIJI = { lat: -16.802, lng: 179.99 };

it('fits positions to the narrower side of the area', () => {
  const camera = fitCamera(ANTIBES, [CANNES], AREA, 20);

  expect(getScreenOffset(ANTIBES, camera).x).toBeCloseTo(140);
  expect(getScreenOffset(CANNES, camera).x).toBeCloseTo(-140);
});

it('fits positions on both sides of 180° the short way', () => {
  const camera = fitCamera(FIJI, [{ lat: -16.853, lng: -179.915 }], AREA, 20);

  expect(camera.center.lng).toBeCloseTo(-179.9625);
  expect(camera.zoom).toBeGreaterThan(11);
});

it('stays on the origin when no zoom shows every position', () => {
  expect(fitCamera(ANTIBES, [FIJI], AREA, 20)).toEqual({
    center: ANTIBES,
    zoom: WORLD_CAMERA.zoom,
  });
});

it('shifts a position by screen points', () => {
  const shifted = shiftSouth(ANTIBES, 100, 12);

  expect(getScreenOffset(shifted, { center: ANTIBES, zoom: 12 }).y).toBeCloseTo(100);
});

it('frames the port of the newest find and ignores distant ones', () => {
  const finds = [
    buildFind({ ...FIJI, createdAt: '2026-03-01T10:00:00.000Z' }),
    buildFind({ ...ANTIBES, createdAt: '2026-03-02T10:00:00.000Z' }),
  ];

  expect(fitRecentFinds(finds, AREA)).toEqual({
    center: { lat: expect.closeTo(ANTIBES.lat), lng: ANTIBES.lng },
    zoom: PORT_ZOOM,
  });
});
