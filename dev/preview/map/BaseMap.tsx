import type { Map as LeafletMap } from 'leaflet';
import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { MapMarker } from '../../../src/adapters/map';
import { useTheme } from '../../../src/theme/ThemeProvider';
import { useDeviceState } from '../deviceState';
import { drawBlankGrid, drawLand } from './drawLand';
import { type LandLayer, loadLand } from './land';
import { drawTownLabels, fetchTowns, type Town } from './townLabels';

/** A map narrower than this is a thumbnail, with no room for labels or credits. */
const MIN_LABELLED_WIDTH = 160;

interface Geography {
  layers: LandLayer[];
  towns: Town[];
}

function useGeography(map: LeafletMap): Geography & { isLoading: boolean } {
  const [geography, setGeography] = useState<Geography>({ layers: [], towns: [] });
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    let latestRequestId = 0;
    const loadGeography = async (): Promise<void> => {
      const requestId = ++latestRequestId;
      setIsLoading(true);
      const [layers, towns] = await Promise.allSettled([
        loadLand(map.getBounds(), map.getZoom()),
        map.getSize().x < MIN_LABELLED_WIDTH ? [] : fetchTowns(map),
      ]);
      if (requestId === latestRequestId) {
        // Like a map whose tiles fail, this one draws what has arrived and retries after a move.
        setGeography({
          layers: layers.status === 'fulfilled' ? layers.value : [],
          towns: towns.status === 'fulfilled' ? towns.value : [],
        });
        setIsLoading(false);
      }
    };
    void loadGeography();
    map.on('moveend', loadGeography);
    return () => void map.off('moveend', loadGeography);
  }, [map]);

  return { ...geography, isLoading };
}

interface BaseMapProps {
  map: LeafletMap;
  markers: MapMarker[];
}

/** Draws land, sea and town names in the theme's colours, under Leaflet's transparent panes. */
export function BaseMap({ map, markers }: BaseMapProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { colors } = useTheme();
  const { network } = useDeviceState();
  const { layers, towns, isLoading } = useGeography(map);
  const hasTiles = network === 'online' || network === 'slow';

  useLayoutEffect(() => {
    const drawMap = (): void => {
      const context = canvasRef.current?.getContext('2d');
      if (!context) {
        return;
      }
      const { x: width, y: height } = map.getSize().multiplyBy(devicePixelRatio);
      Object.assign(context.canvas, { width, height });
      context.scale(devicePixelRatio, devicePixelRatio);
      if (hasTiles) {
        drawLand(context, map, layers, colors);
        drawTownLabels(context, map, towns, markers, colors);
      } else {
        drawBlankGrid(context, map, colors);
      }
    };
    drawMap();
    map.on('move resize', drawMap);
    return () => void map.off('move resize', drawMap);
  }, [colors, hasTiles, layers, map, markers, towns]);

  return <canvas ref={canvasRef} className="media" data-loading={isLoading} />;
}
