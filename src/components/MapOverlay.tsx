import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Lays out controls over a map, and lets touches between them reach the map. */
export function MapOverlay({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.overlay, style]} {...viewProps} />;
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });
