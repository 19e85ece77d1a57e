import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` when it appears or changes. iOS ignores `role="alert"` and `aria-live`. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
