import { Bounds, type Map as LeafletMap, type Point } from 'leaflet';
import type { Theme } from '../../../src/theme/themes';
import type { LandLayer, Ring } from './land';

/** The world's width in the pixel coordinates of zoom level 0. */
const WORLD_SIZE = 256;
const GRID_CELL_PIXELS = 32;
/** The land's fill covers the inner half of the stroke, and borders between countries. */
const COAST_STROKE_PIXELS = 2;

function isBeyondOneEdge(points: Point[], view: Bounds): boolean {
  const min = view.getTopLeft();
  const max = view.getBottomRight();
  return (
    points.every(({ x }) => x < min.x) ||
    points.every(({ x }) => x > max.x) ||
    points.every(({ y }) => y < min.y) ||
    points.every(({ y }) => y > max.y)
  );
}

/** Skips the points that cannot affect `view`: a continent's outline has 80,000. */
function traceRings(rings: Ring[], view: Bounds, scale: number): Path2D {
  const path = new Path2D();
  const origin = view.getTopLeft();
  for (const { points } of rings.filter(ring => ring.bounds.intersects(view))) {
    const ringPath = new Path2D();
    let lastTraced: Point | undefined;
    points.forEach((point, index) => {
      const next = points[index + 1];
      if (!lastTraced || !next || !isBeyondOneEdge([lastTraced, point, next], view)) {
        ringPath.lineTo((point.x - origin.x) * scale, (point.y - origin.y) * scale);
        lastTraced = point;
      }
    });
    path.addPath(ringPath);
  }
  return path;
}

function drawLayer(
  context: CanvasRenderingContext2D,
  map: LeafletMap,
  { bounds, rings }: LandLayer,
  worldOffset: number,
  colors: Theme['colors'],
): void {
  const scale = 2 ** map.getZoom();
  const origin = map.getPixelBounds().getTopLeft().divideBy(scale).subtract([worldOffset, 0]);
  const view = new Bounds(origin, origin.add(map.getSize().divideBy(scale)));
  context.save();
  if (bounds) {
    const corner = map.project(bounds.getNorthWest(), 0);
    const { x, y } = corner.subtract(origin).multiplyBy(scale).floor();
    const size = map.project(bounds.getSouthEast(), 0).subtract(corner).multiplyBy(scale).ceil();
    const area = new Path2D();
    area.rect(x, y, size.x + 1, size.y + 1);
    context.clip(area);
    context.fillStyle = colors.mapWater;
    context.fill(area);
  }
  const path = traceRings(rings, view, scale);
  context.lineJoin = 'round';
  context.lineWidth = COAST_STROKE_PIXELS;
  context.strokeStyle = colors.mapCoast;
  context.stroke(path);
  context.fillStyle = colors.mapLand;
  context.fill(path);
  context.restore();
}

export function drawLand(
  context: CanvasRenderingContext2D,
  map: LeafletMap,
  layers: LandLayer[],
  colors: Theme['colors'],
): void {
  const { x: width, y: height } = map.getSize();
  context.fillStyle = colors.mapWater;
  context.fillRect(0, 0, width, height);
  const worldIndex = Math.round(map.getCenter().lng / 360);
  for (const layer of layers) {
    for (const copyIndex of [worldIndex - 1, worldIndex, worldIndex + 1]) {
      drawLayer(context, map, layer, copyIndex * WORLD_SIZE, colors);
    }
  }
}

/** Draws what a phone's map shows when it has no tiles. */
export function drawBlankGrid(
  context: CanvasRenderingContext2D,
  map: LeafletMap,
  colors: Theme['colors'],
): void {
  const { x: width, y: height } = map.getSize();
  const origin = map.getPixelBounds().getTopLeft();
  context.fillStyle = colors.surfaceMuted;
  context.fillRect(0, 0, width, height);
  context.fillStyle = colors.border;
  for (let x = -(origin.x % GRID_CELL_PIXELS); x < width; x += GRID_CELL_PIXELS) {
    context.fillRect(x, 0, 1, height);
  }
  for (let y = -(origin.y % GRID_CELL_PIXELS); y < height; y += GRID_CELL_PIXELS) {
    context.fillRect(0, y, width, 1);
  }
}
