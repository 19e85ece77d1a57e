import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { SHORT_SPRING } from '../theme/motion';
import { SheetHeader } from './SheetHeader';
import { useSheetModal } from './useSheetModal';

const MIN_TOP_GAP = 16;
const MIN_BOTTOM_PADDING = 20;
const FILL_SNAP_POINTS = ['100%'];

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, and not when `isOpen` turns false. */
  onClose: () => void;
  /** Called when the sheet has finished sliding in. */
  onOpened?: () => void;
  title: string;
  /** Fills the screen and leaves padding and scrolling to `children`, for a long list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View className="rounded-t-sheet border-t border-floating-border bg-background" style={style} />
  );
}

/** VoiceOver ignores only a modal view's siblings, and this view is the navigator's sibling. */
function Container({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.passThrough]}>
      {children}
    </View>
  );
}

function Handle(): ReactElement {
  return <View className="mb-1 mt-2.5 h-1 w-10 self-center rounded-pill bg-border" />;
}

/** `children` render outside the screen's navigation context, so pass callbacks down to them. */
export function Sheet({
  isOpen,
  onClose,
  onOpened,
  title,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const modalProps = useSheetModal(isOpen, onClose, onOpened);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
  const topInset = insets.top + MIN_TOP_GAP;

  useHardwareBack(isOpen, onClose);

  const dialog = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        isFullHeight
          ? [styles.fill, { paddingBottom: keyboardHeight }]
          : { paddingBottom: Math.max(insets.bottom, keyboardHeight + MIN_BOTTOM_PADDING) },
        // The second tap of a double tap lands on the sheet while it slides out.
        !isOpen && styles.inert,
      ]}
    >
      <SheetHeader title={title} onClose={onClose} />
      <View className={isFullHeight ? 'flex-1' : 'gap-3 px-5'}>{children}</View>
    </View>
  );

  return (
    <BottomSheetModal
      {...modalProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={topInset}
      animationConfigs={SHORT_SPRING}
      enableDynamicSizing={!isFullHeight}
      maxDynamicContentSize={windowHeight - topInset}
      snapPoints={isFullHeight ? FILL_SNAP_POINTS : undefined}
      enableContentPanningGesture={!isFullHeight}
      containerComponent={Container}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      {isFullHeight ? (
        dialog
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{dialog}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
});
