import assert from 'node:assert/strict';
import {globSync, readFileSync} from 'node:fs';
import {runCommand} from './runCommand.mts';

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

export interface NativeLibrary {
  name: string;
  root: string;
  platforms: Record<'ios' | 'android', object | null>;
}

/** Runs autolinking and returns the libraries that it finds. */
export function checkAutolinking(): NativeLibrary[] {
  const config = JSON.parse(
    runCommand('node_modules/.bin/react-native', ['config']),
  ) as {dependencies: Record<string, NativeLibrary>};
  const libraries = Object.values(config.dependencies);
  for (const {name, platforms} of libraries) {
    assert.ok(
      platforms.ios && platforms.android,
      `${name} must autolink on both iOS and Android`,
    );
  }
  return libraries;
}

export function checkCodegen(outputDirectory: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
}

function readPermissions(manifestPath: string): string[] {
  return (
    readFileSync(manifestPath, 'utf8').match(
      /(?<=<uses-permission[^>]*android:name=")[^"]+/g,
    ) ?? []
  );
}

/** Gradle merges each library's permissions into the app unless the app's manifest removes them. */
export function checkAndroidPermissions(libraries: NativeLibrary[]): void {
  const listedPermissions = readPermissions(APP_MANIFEST_PATH);
  for (const {name, root} of libraries) {
    const manifestPaths = globSync(
      `${root}/android/src/main/AndroidManifest*.xml`,
    );
    for (const permission of manifestPaths.flatMap(readPermissions)) {
      assert.ok(
        listedPermissions.includes(permission),
        `${name} declares ${permission}: list or remove it in ${APP_MANIFEST_PATH}`,
      );
    }
  }
}
