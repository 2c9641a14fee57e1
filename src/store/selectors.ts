import { useSyncExternalStore } from 'react';

import type { AppState } from '@/lib/records';
import type { Store } from '@/lib/storage/store';

import { useStore } from './store-provider';

/** `selectValue` must return the same reference until the value changes. */
function useStoreValue<Value>(selectValue: (store: Store) => Value): Value {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => selectValue(store));
}

export function useStoreStatus() {
  return useStoreValue((store) => store.getStatus());
}

export function useAppStateField<Field extends keyof AppState>(field: Field) {
  return useStoreValue((store) => store.getAppState()[field]);
}

export function useTexts() {
  return useStoreValue((store) => store.getTexts());
}

export function useText(textId: string) {
  return useStoreValue((store) => store.getText(textId));
}

export function useStoredBodyState(textId: string) {
  return useStoreValue((store) => store.getBodyState(textId));
}

export function useReadings(textId: string) {
  return useStoreValue((store) => store.getReadings(textId));
}

export function useAllReadings() {
  return useStoreValue((store) => store.getAllReadings());
}

export function useReading(readingId: string) {
  return useStoreValue((store) => store.getReading(readingId));
}

export function useHasUnreadableReadings(textId: string) {
  return useStoreValue((store) => store.hasUnreadableReadings(textId));
}

export function useUnreadableReadingsCount() {
  return useStoreValue((store) => store.getUnreadableReadingsCount());
}

export function useDrafts() {
  return useStoreValue((store) => store.getDrafts());
}
