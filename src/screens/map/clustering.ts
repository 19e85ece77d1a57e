import Supercluster, { type PointFeature } from 'supercluster';
import type { MapCamera, MapViewport } from '../../adapters/map';
import type { Find } from '../../services/apiTypes';
import { type Coordinates, isWithinBounds, padBounds, wrapLongitude } from '../../utils/geo';
import { getCoverPhoto } from '../../utils/media';
import { fitCamera, getExtent, type Size, STALL_ZOOM, WORLD_WIDTH } from './camera';

/** Finds that are drawn closer than this many points share a pin. */
const CLUSTER_RADIUS = 56;
/** Finds within a square of this many points are one input to the clustering. */
const CELL_SIZE = 4;
/** Exceeds the number of rows at any zoom, so that a column and a row make a unique key. */
const CELL_KEY_STRIDE = 2 ** 30;
/** The bounds exclude the map's padding, where pins still show between the controls. */
const VIEWPORT_MARGIN_RATIO = 0.4;

export interface Pin {
  position: Coordinates;
  /** In a cluster: the selected find, or else the newest with a photo, or else the newest. */
  find: Find;
  findCount: number;
  listFinds: () => Find[];
}

export interface VisibleContent {
  finds: Find[];
  pins: Pin[];
}

// Supercluster needs an index signature, which only a type alias has implicitly.
type CellProperties = { finds: Find[] };

const COVER_RANKS = { textOnly: 0, photo: 1, selected: 2 };

function getCoverRank(find: Find, selectedFindId: string | null): number {
  if (find.id === selectedFindId) {
    return COVER_RANKS.selected;
  }
  return getCoverPhoto(find.media) ? COVER_RANKS.photo : COVER_RANKS.textOnly;
}

function chooseCover(finds: Find[], selectedFindId: string | null): Find {
  return finds.reduce((cover, find) => {
    const rankDifference = getCoverRank(find, selectedFindId) - getCoverRank(cover, selectedFindId);
    const isBetter = rankDifference === 0 ? find.createdAt > cover.createdAt : rankDifference > 0;
    return isBetter ? find : cover;
  });
}

/** Supercluster takes n log n time, and the screen's size bounds the number of cells. */
function groupIntoCells(
  finds: Find[],
  { center, zoom }: MapCamera,
): PointFeature<CellProperties>[] {
  const cellsPerDegree = (WORLD_WIDTH * 2 ** zoom) / 360 / CELL_SIZE;
  const cellsByKey = new Map<number, PointFeature<CellProperties>>();
  for (const find of finds) {
    // Longitudes are relative to the centre, so that finds on both sides of 180° can merge.
    const lng = wrapLongitude(find.lng - center.lng);
    const key =
      Math.floor(lng * cellsPerDegree) * CELL_KEY_STRIDE + Math.floor(find.lat * cellsPerDegree);
    const cell = cellsByKey.get(key);
    if (cell) {
      cell.properties.finds.push(find);
    } else {
      cellsByKey.set(key, {
        type: 'Feature',
        properties: { finds: [find] },
        geometry: { type: 'Point', coordinates: [lng, find.lat] },
      });
    }
  }
  return [...cellsByKey.values()];
}

function clusterFinds(finds: Find[], camera: MapCamera, selectedFindId: string | null): Pin[] {
  // Indexing every zoom level takes over a second on a phone, so this builds one scaled level.
  const index = new Supercluster<CellProperties>({
    maxZoom: 0,
    extent: WORLD_WIDTH,
    radius: CLUSTER_RADIUS / 2 ** camera.zoom,
  }).load(groupIntoCells(finds, camera));

  return index.getClusters([-180, -90, 180, 90], 0).map(({ properties, geometry }): Pin => {
    const pinFinds =
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).flatMap(cell => cell.properties.finds)
        : properties.finds;
    const find = chooseCover(pinFinds, selectedFindId);
    if (pinFinds.length === 1) {
      return createSinglePin(find);
    }
    const [relativeLng = 0, lat = 0] = geometry.coordinates;
    return {
      position: { lat, lng: wrapLongitude(relativeLng + camera.center.lng) },
      find,
      findCount: pinFinds.length,
      listFinds: () => pinFinds,
    };
  });
}

export function createSinglePin(find: Find): Pin {
  return {
    position: { lat: find.lat, lng: find.lng },
    find,
    findCount: 1,
    listFinds: () => [find],
  };
}

/** Returns the finds in view and their pins. */
export function computeVisibleContent(
  finds: Find[],
  viewport: MapViewport,
  selectedFindId: string | null,
): VisibleContent {
  const paddedBounds = padBounds(viewport.bounds, VIEWPORT_MARGIN_RATIO);
  const nearbyFinds = finds.filter(find => isWithinBounds(find, paddedBounds));
  return {
    finds: nearbyFinds.filter(find => isWithinBounds(find, viewport.bounds)),
    pins: clusterFinds(nearbyFinds, viewport, selectedFindId),
  };
}

/** Returns the camera that separates a cluster's finds, or null when no closer zoom does. */
export function getExpansionCamera(cluster: Pin, zoom: number, area: Size): MapCamera | null {
  const finds = cluster.listFinds();
  const { width, height } = getExtent(cluster.find, finds);
  const isOneStall = Math.hypot(width, height) * 2 ** STALL_ZOOM <= CLUSTER_RADIUS;
  return isOneStall || Math.round(zoom) >= STALL_ZOOM
    ? null
    : fitCamera(cluster.find, finds, area, STALL_ZOOM);
}
