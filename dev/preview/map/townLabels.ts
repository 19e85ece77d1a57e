import { Bounds, type Map as LeafletMap, type Point, point } from 'leaflet';
import type { MapMarker } from '../../../src/adapters/map';
import type { Theme } from '../../../src/theme/themes';
import { fontFamilies } from '../../../src/theme/typography';
import type { Coordinates } from '../../../src/utils/geo';
import { controlApi } from '../controlApi';
import { getNearestLongitude } from './land';
import { getViewport } from './camera';

const FONT_SIZE = 12;
const MAX_LABEL_COUNT = 9;
/** The clear space around a label, in pixels. */
const LABEL_SPACING = point(26, 30);
/** How far a label moves sideways to clear a pin, in pixels beyond half its width. */
const PIN_CLEARANCE = 32;

export interface Town extends Coordinates {
  name: string;
}

/** Returns the largest towns in view, largest first. */
export async function fetchTowns(map: LeafletMap): Promise<Town[]> {
  const { bounds } = getViewport(map, { top: 0, bottom: 0 });
  return (await controlApi.get<Town[]>('/towns', { params: bounds })).data;
}

function toContainerPoint(map: LeafletMap, { lat, lng }: Coordinates): Point {
  return map.latLngToContainerPoint([lat, getNearestLongitude(lng, map.getCenter().lng)]);
}

function createBox(center: Point, halfSize: Point): Bounds {
  return new Bounds(center.subtract(halfSize), center.add(halfSize));
}

export function drawTownLabels(
  context: CanvasRenderingContext2D,
  map: LeafletMap,
  towns: Town[],
  markers: MapMarker[],
  colors: Theme['colors'],
): void {
  context.font = `${FONT_SIZE}px ${fontFamilies.semiBold}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = 3;
  context.strokeStyle = colors.mapLand;
  context.fillStyle = colors.textSecondary;

  const viewBox = new Bounds([0, 0], map.getSize());
  const pinBoxes = markers.map(({ position, size }) => {
    const halfSize = point(size.width / 2, size.height / 2);
    return createBox(toContainerPoint(map, position).subtract([0, halfSize.y]), halfSize);
  });
  const labelBoxes: Bounds[] = [];

  for (const town of towns) {
    const halfSize = point(context.measureText(town.name).width / 2, FONT_SIZE / 2);
    const position = toContainerPoint(map, town);
    const sideOffset = halfSize.x + PIN_CLEARANCE;
    const box = [
      point(0, 0),
      point(-sideOffset, -FONT_SIZE),
      point(0, FONT_SIZE),
      point(sideOffset, 0),
    ]
      .map(offset => createBox(position.add(offset), halfSize))
      .find(
        candidate =>
          viewBox.contains(candidate) &&
          ![...pinBoxes, ...labelBoxes].some(obstacle => obstacle.overlaps(candidate)),
      );
    if (box && labelBoxes.length < MAX_LABEL_COUNT) {
      const center = box.getCenter();
      context.strokeText(town.name, center.x, center.y);
      context.fillText(town.name, center.x, center.y);
      labelBoxes.push(createBox(center, halfSize.add(LABEL_SPACING)));
    }
  }
}
