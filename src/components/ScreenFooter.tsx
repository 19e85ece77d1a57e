import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const VERTICAL_PADDING = 12;

interface ScreenFooterProps extends Pick<ViewProps, 'onLayout'> {
  children: ReactNode;
}

/** Pins a screen's main action above the keyboard and the home indicator. */
export function ScreenFooter({ children, onLayout }: ScreenFooterProps): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - VERTICAL_PADDING }}>
      <View
        className="gap-2.5 border-t border-border bg-background px-5"
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom }}
        onLayout={onLayout}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
