import { act, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createStore } from '@/lib/storage/store';
import { StoreProvider } from '@/store/store-provider';

import { createLibraryEntries, type TextSeed } from '../storage/library-entries';
import { createMemoryStorage, type MemoryStorage } from '../storage/memory-storage';
import { installScrollEvents } from './list-layout';
import { waitUntilIdle } from './timers';

installScrollEvents();

/** Returns storage with `entries` that behaves like that of the platform under test. */
export function createStorage(entries: Record<string, string> = {}): MemoryStorage {
  return createMemoryStorage(entries, Platform.OS === 'ios' ? 'ios' : 'android');
}

/** Starts the app on `storage` with the real routes, as `registerApp` does. */
export async function renderApp(storage: MemoryStorage): Promise<MemoryStorage> {
  const store = createStore(storage);
  renderRouter('src/app', {
    wrapper: ({ children }) => <StoreProvider store={store}>{children}</StoreProvider>,
  });
  await waitUntilIdle();
  return storage;
}

export async function openRoute(href: Href): Promise<void> {
  act(() => router.navigate(href));
  await waitUntilIdle();
}

/** Starts the app on a library of `texts`, with onboarding done, then opens `href`. */
export async function renderLibrary(texts: readonly TextSeed[] = [], href?: Href) {
  const storage = await renderApp(createStorage(createLibraryEntries(texts)));
  if (href) {
    await openRoute(href);
  }
  return storage;
}

/** Kills the app and starts it again. What the app writes while it unmounts is lost. */
export function relaunchApp(storage: MemoryStorage): Promise<MemoryStorage> {
  const entries = storage.getEntries();
  screen.unmount();
  return renderApp(createStorage(entries));
}

/** Returns every stored value as one string, to search for content under any key. */
export function getStoredContent(storage: MemoryStorage): string {
  return Object.values(storage.getEntries()).join('\n');
}
