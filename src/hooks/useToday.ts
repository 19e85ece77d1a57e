import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatLocalDate } from '../utils/dates';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function getToday(): string {
  return formatLocalDate(new Date());
}

/** Returns the phone's date, and renders again when the app is resumed on a later one. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToAppState, getToday);
}
