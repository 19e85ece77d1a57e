import { Bounds, CRS, type LatLngBounds, latLngBounds, type Point } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryObject, Topology } from 'topojson-specification';
import coarseWorldUrl from 'world-atlas/land-110m.json?url';
import mediumWorldUrl from 'world-atlas/land-50m.json?url';
import fineWorldUrl from 'world-atlas/land-10m.json?url';
import coastlinesUrl from './coastlines.json?url';

const MEDIUM_WORLD_MIN_ZOOM = 3.5;
const FINE_WORLD_MIN_ZOOM = 6;
const COASTLINE_MIN_ZOOM = 8;
const SOUTH_POLE_LAT = -90;

/** A closed outline in the pixel coordinates of zoom level 0. */
export interface Ring {
  points: Point[];
  bounds: Bounds;
}

export interface LandLayer {
  /** The layer replaces what is under it inside these bounds. Null means everywhere. */
  bounds: LatLngBounds | null;
  rings: Ring[];
}

/** Removes the 360° jumps of an outline that crosses 180°. */
function projectRing(positions: GeoJSON.Position[]): Ring {
  const firstLng = positions[0]?.[0] ?? 0;
  let previousLng = firstLng;
  const outline = positions.map(([lng = 0, lat = 0]) => {
    previousLng = getNearestLongitude(lng, previousLng);
    return { lat, lng: previousLng };
  });
  // Antarctica's outline ends 360° from its start, and encloses the pole.
  if (Math.abs(previousLng - firstLng) > 180) {
    outline.push({ lat: SOUTH_POLE_LAT, lng: previousLng }, { lat: SOUTH_POLE_LAT, lng: firstLng });
  }
  const points = outline.map(position => CRS.EPSG3857.latLngToPoint(position, 0));
  return { points, bounds: new Bounds(points) };
}

/** Returns the copy of `lng`, a multiple of 360° away, that is nearest to `referenceLng`. */
export function getNearestLongitude(lng: number, referenceLng: number): number {
  return lng + 360 * Math.round((referenceLng - lng) / 360);
}

function createLayer(topology: Topology, object: GeometryObject): LandLayer {
  const decoded = feature(topology, object);
  const features = decoded.type === 'FeatureCollection' ? decoded.features : [decoded];
  const rings = features
    .flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates : []))
    .flat()
    .map(projectRing);
  const { bbox } = object;
  return { rings, bounds: bbox ? latLngBounds([bbox[1], bbox[0]], [bbox[3], bbox[2]]) : null };
}

const layersByUrl = new Map<string, Promise<LandLayer[]>>();

function loadLayers(url: string): Promise<LandLayer[]> {
  const layers =
    layersByUrl.get(url) ??
    fetch(url)
      .then(response => response.json())
      .then((topology: Topology<Record<string, GeometryObject>>) =>
        Object.values(topology.objects).map(object => createLayer(topology, object)),
      );
  layersByUrl.set(url, layers);
  return layers;
}

function getWorldUrl(zoom: number): string {
  if (zoom < MEDIUM_WORLD_MIN_ZOOM) {
    return coarseWorldUrl;
  }
  return zoom < FINE_WORLD_MIN_ZOOM ? mediumWorldUrl : fineWorldUrl;
}

/** Returns the layers that draw a view, bottom first. It loads the world only when needed. */
export async function loadLand(viewBounds: LatLngBounds, zoom: number): Promise<LandLayer[]> {
  const coastlines = zoom < COASTLINE_MIN_ZOOM ? [] : await loadLayers(coastlinesUrl);
  if (coastlines.some(layer => layer.bounds?.contains(viewBounds))) {
    return coastlines;
  }
  const world = await loadLayers(getWorldUrl(zoom));
  return [...world, ...coastlines];
}
