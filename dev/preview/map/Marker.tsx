import { DivIcon, Marker as LeafletMarker, type Map as LeafletMap } from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/adapters/map';
import { getNearestLongitude } from './land';

/** Leaflet adds a marker's y coordinate to its z-index, so one level must exceed any height. */
const Z_INDEX_STEP = 10_000;

interface MarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

export function Marker({ map, marker, onPress }: MarkerProps): ReactElement {
  const { id, position, size, zIndex, accessibilityLabel, renderContent } = marker;
  const { lat, lng } = position;
  const [element] = useState(() => document.createElement('div'));
  const [leafletMarker] = useState(() => {
    const icon = new DivIcon({ html: element, iconSize: [0, 0], className: '' });
    return new LeafletMarker(position, { icon, keyboard: false });
  });
  // Leaflet's event, unlike React's, does not fire at the end of a drag.
  const handleClick = useEffectEvent(() => onPress?.(id));

  useEffect(() => {
    const forwardClick = (): void => handleClick();
    leafletMarker.on('click', forwardClick).addTo(map);
    return () => void leafletMarker.off('click', forwardClick).remove();
  }, [leafletMarker, map]);

  useLayoutEffect(() => {
    const updatePosition = (): void => {
      leafletMarker.setLatLng([lat, getNearestLongitude(lng, map.getCenter().lng)]);
    };
    leafletMarker.setZIndexOffset(zIndex * Z_INDEX_STEP);
    updatePosition();
    map.on('move', updatePosition);
    return () => void map.off('move', updatePosition);
  }, [lat, leafletMarker, lng, map, zIndex]);

  const Tag = onPress ? 'button' : 'div';
  return createPortal(
    <Tag
      className="map-marker"
      role={onPress ? undefined : 'img'}
      aria-label={accessibilityLabel}
      style={size}
    >
      {renderContent(() => undefined)}
    </Tag>,
    element,
  );
}
