import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shadows } from '../../theme/shadows';

/** A pin whose tip stays at the centre of its parent while the map moves beneath it. */
export function CenterPin(): ReactElement {
  return (
    <View style={styles.position}>
      <View
        className="h-8 w-8 items-center justify-center rounded-pill  bg-accent"
        style={shadows.raised}
      >
        <View className="h-2.5 w-2.5 rounded-pill bg-surface" />
      </View>
      <View className="h-3.5 w-[3px] bg-accent" />
      <View className="-mb-[3px] -mt-[3px] h-1.5 w-2.5 rounded-pill bg-accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '50%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
