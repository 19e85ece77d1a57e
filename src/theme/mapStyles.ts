import type { Theme } from './themes';

/** A rule of https://developers.google.com/maps/documentation/android-sdk/style-reference */
interface MapStyleRule {
  featureType?: string;
  elementType?: string;
  stylers: ({ color: string } | { visibility: 'off' })[];
}

/** A quiet chart: coast, streets and place names, with nothing that competes with the pins. */
export function createMapStyle(colors: Theme['colors']): MapStyleRule[] {
  const hidden: MapStyleRule['stylers'] = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.mapCoast }],
    },
    { featureType: 'administrative.land_parcel', stylers: hidden },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.border }],
    },
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    {
      featureType: 'road',
      elementType: 'geometry.fill',
      stylers: [{ color: colors.surfaceRaised }],
    },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: colors.border }] },
    { featureType: 'transit', stylers: hidden },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
    {
      featureType: 'water',
      elementType: 'labels.text.stroke',
      stylers: [{ color: colors.mapWater }],
    },
  ];
}
