import { useSyncExternalStore } from 'react';
import { type DeviceState, NETWORK_COOKIE } from './protocol';

const STORAGE_KEY = 'quayside-device';

export const ANTIBES_HARBOUR = { lat: 43.5847, lng: 7.1263 };

const DEFAULT_STATE: DeviceState = {
  network: 'online',
  position: ANTIBES_HARBOUR,
  accuracyMeters: 8,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  hasMailNotifications: true,
};

function readState(): DeviceState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

const listeners = new Set<() => void>();
let currentState = readState();

function publishState(): void {
  currentState = readState();
  document.cookie = `${NETWORK_COOKIE}=${currentState.network}; path=/; SameSite=Strict`;
  listeners.forEach(listener => listener());
}

// The panel and the phone are separate documents, and each hears the other's writes.
window.addEventListener('storage', publishState);

export function getDeviceState(): DeviceState {
  return currentState;
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...currentState, ...changes }));
  publishState();
}

export function subscribeToDeviceState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useDeviceState(): DeviceState {
  return useSyncExternalStore(subscribeToDeviceState, getDeviceState);
}
