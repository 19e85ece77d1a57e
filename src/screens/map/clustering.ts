import Supercluster, { type PointFeature } from 'supercluster';
import type { MapCamera, MapViewport } from '../../adapters/map';
import type { Find } from '../../services/apiTypes';
import { type Coordinates, isWithinBounds, padBounds, wrapLongitude } from '../../utils/geo';
import { getCoverPhoto } from '../../utils/media';
import { fitCamera, getExtent, type Size, STALL_ZOOM, WORLD_WIDTH } from './camera';

/** Finds that are drawn closer than this many points share a pin. */
const CLUSTER_RADIUS = 56;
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
type PinProperties = { find: Find; coverRank: number };

const COVER_RANKS = { textOnly: 0, photo: 1, selected: 2 };

function getCoverRank(find: Find, selectedFindId: string | null): number {
  if (find.id === selectedFindId) {
    return COVER_RANKS.selected;
  }
  return getCoverPhoto(find.media) ? COVER_RANKS.photo : COVER_RANKS.textOnly;
}

function keepBetterCover(cover: PinProperties, candidate: PinProperties): void {
  const isBetter =
    candidate.coverRank === cover.coverRank
      ? candidate.find.createdAt > cover.find.createdAt
      : candidate.coverRank > cover.coverRank;
  if (isBetter) {
    Object.assign(cover, candidate);
  }
}

function clusterFinds(
  finds: Find[],
  { center, zoom }: MapCamera,
  selectedFindId: string | null,
): Pin[] {
  // Longitudes are relative to the centre, so that finds on both sides of 180° can merge.
  const points = finds.map((find): PointFeature<PinProperties> => ({
    type: 'Feature',
    properties: { find, coverRank: getCoverRank(find, selectedFindId) },
    geometry: { type: 'Point', coordinates: [wrapLongitude(find.lng - center.lng), find.lat] },
  }));
  // Indexing every zoom level takes over a second on a phone, so this builds one scaled level.
  const index = new Supercluster<PinProperties, PinProperties>({
    maxZoom: 0,
    extent: WORLD_WIDTH,
    radius: CLUSTER_RADIUS / 2 ** zoom,
    reduce: keepBetterCover,
  }).load(points);

  return index.getClusters([-180, -90, 180, 90], 0).map(({ properties, geometry }): Pin => {
    const { find } = properties;
    if (!('cluster' in properties)) {
      return createSinglePin(find);
    }
    const [relativeLng = 0, lat = 0] = geometry.coordinates;
    return {
      position: { lat, lng: wrapLongitude(relativeLng + center.lng) },
      find,
      findCount: properties.point_count,
      listFinds: () =>
        index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties.find),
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
