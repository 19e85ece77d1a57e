import type { LucideIcon } from 'lucide-react-native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FADE_DURATION_MS } from '../theme/motion';
import { shadows } from '../theme/shadows';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { Typography } from './Typography';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and a screen's pinned button. */
const BOTTOM_CLEARANCE = 106;
const MIN_HEIGHT = 50;

interface ToastContent {
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: ToastContent) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('ToastProvider is missing above this component.');
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

const DismissToastContext = createContext<() => void>(() => undefined);

export function useDismissToast(): () => void {
  return useContext(DismissToastContext);
}

const ToastClearanceContext = createContext(0);

/** Returns the distance from the window's bottom to the top of the toast, or 0 without one. */
export function useToastClearance(): number {
  return useContext(ToastClearanceContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [toastHeight, setToastHeight] = useState(MIN_HEIGHT);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_CLEARANCE;

  const showToast = useCallback((content: ToastContent) => {
    setToast({ ...content });
    AccessibilityInfo.announceForAccessibility(content.message);
  }, []);

  const dismissToast = useCallback(() => setToast(null), []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext.Provider value={showToast}>
      <DismissToastContext.Provider value={dismissToast}>
        <ToastClearanceContext.Provider value={toast ? bottom + toastHeight : 0}>
          {children}
        </ToastClearanceContext.Provider>
      </DismissToastContext.Provider>
      {toast && (
        <Animated.View
          key={toast.message}
          entering={FadeInDown.duration(FADE_DURATION_MS)}
          style={[styles.position, { bottom }]}
        >
          <View
            role="alert"
            className="flex-row items-center gap-2 rounded-2xl bg-text px-4 py-2"
            style={[shadows.floating, { minHeight: MIN_HEIGHT }]}
            onLayout={event => setToastHeight(event.nativeEvent.layout.height)}
          >
            {toast.icon && <Icon icon={toast.icon} color="background" />}
            <Typography variant="label" color="background" className="flex-1">
              {toast.message}
            </Typography>
            {toast.action && (
              <TextButton
                label={toast.action.label}
                color="primaryInverse"
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              />
            )}
          </View>
        </Animated.View>
      )}
    </ToastContext.Provider>
  );
}

const styles = StyleSheet.create({ position: { position: 'absolute', left: 16, right: 16 } });
