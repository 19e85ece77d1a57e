import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { ScreenFooter } from './ScreenFooter';

const CONTENT_BOTTOM_GAP = 20;

export type ScreenScrollView = ComponentRef<typeof KeyboardAwareScrollView>;

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScreenScrollView>;
  children: ReactNode;
}

/** A scrolling screen that keeps clear of the status bar, keyboard, tab bar and home indicator. */
export function Screen({ header, footer, scrollRef, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + CONTENT_BOTTOM_GAP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View
          className="grow gap-4 px-5 pt-1"
          style={{ paddingBottom: (footer ? 0 : bottomClearance) + CONTENT_BOTTOM_GAP }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
