import { execSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import configPlugins, { type AndroidManifest } from 'expo/config-plugins.js';
import plist, { type PlistObject } from 'plist';

const APP_DIRECTORY = 'apps/mobile';
// Git ignores this directory, and modules resolve from it as they do from the app.
const COPY_DIRECTORY = join(APP_DIRECTORY, '.expo/check-native');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];

interface NativeProject {
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  mainActivitySource: string;
  appManifest: AndroidManifest;
  /** The manifests of the autolinked npm packages, which Gradle merges into `appManifest`. */
  libraryManifests: AndroidManifest[];
}

function readPlist(fileName: string): PlistObject {
  const xml = readFileSync(join(COPY_DIRECTORY, 'ios/Sorrel', fileName), 'utf8');
  return plist.parse(xml) as PlistObject;
}

function runAutolinking(command: string): unknown {
  const json = execSync(`expo-modules-autolinking ${command} --platform android --json`, {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
  return JSON.parse(json);
}

function listLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking('resolve') as {
    modules: { projects: { sourceDir: string }[] }[];
  };
  const { dependencies } = runAutolinking('react-native-config') as {
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  };
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
}

/** Runs `expo prebuild` on a copy of the app, because it replaces existing native directories. */
export async function generateNativeProject(
  environment: Record<string, string>,
): Promise<NativeProject> {
  const { Manifest, Paths } = configPlugins.AndroidConfig;
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(join(APP_DIRECTORY, input), join(COPY_DIRECTORY, input), { recursive: true });
    }
    execSync('expo prebuild --no-install', {
      cwd: COPY_DIRECTORY,
      env: { ...process.env, ...environment, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'inherit', 'inherit'],
    });
    return {
      infoPlist: readPlist('Info.plist'),
      entitlements: readPlist('Sorrel.entitlements'),
      mainActivitySource: (await Paths.getMainActivityAsync(COPY_DIRECTORY)).contents,
      appManifest: await Manifest.readAndroidManifestAsync(
        join(COPY_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'),
      ),
      libraryManifests: await Promise.all(
        listLibraryManifestPaths().map(Manifest.readAndroidManifestAsync),
      ),
    };
  } finally {
    rmSync(COPY_DIRECTORY, { recursive: true, force: true });
  }
}
