import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { copyProject } from './project-copy';

const directory = copyProject(['app.json', 'package.json', 'assets', 'plugins']);

function readProjectFile(path: string): string {
  return readFileSync(join(directory, path), 'utf8');
}

function readManifest(sourceSet: string) {
  const path = join(directory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(path);
}

/** Merges permissions as Gradle does: a later source set overrides an earlier one. */
async function getPermissions(sourceSets: readonly string[]): Promise<string[]> {
  const permissions = new Set<string>();
  for (const sourceSet of sourceSets) {
    const { manifest } = await readManifest(sourceSet);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  return [...permissions];
}

beforeAll(() => {
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}, 120_000);

afterAll(() => rmSync(directory, { recursive: true }));

describe('the Android project', () => {
  it('requests only VIBRATE in a release build', async () => {
    expect(await getPermissions(['main', 'release'])).toEqual(['android.permission.VIBRATE']);
  });

  it('keeps INTERNET in a development build', async () => {
    expect(await getPermissions(['main', 'debug'])).toContain('android.permission.INTERNET');
  });

  it('allows no cloud backup', async () => {
    expect(AndroidConfig.AllowBackup.getAllowBackupFromManifest(await readManifest('main'))).toBe(
      false,
    );
  });

  it('raises the database cap', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=1024$/m,
    );
  });

  it('has an AsyncStorage that neither deletes the database nor throws after a failed open', () => {
    const source = readProjectFile(
      'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
    );

    const method = /boolean ensureDatabase\(\) \{.*?\n {2}\}/s.exec(source)?.[0];

    expect(method).toContain('getWritableDatabase()');
    expect(method).not.toMatch(/deleteDatabase\(\)|throw \w+;/);
  });
});

describe('the iOS project', () => {
  it('has no usage description', () => {
    expect(readProjectFile('ios/Pilcrow/Info.plist')).not.toContain('UsageDescription');
  });

  it('leaves AsyncStorage excluded from iCloud backup', () => {
    expect(readProjectFile('ios/Pilcrow/Info.plist')).not.toContain(
      'RCTAsyncStorageExcludeFromBackup',
    );
  });
});
