// The steps of a release build that need neither Xcode nor the Android SDK.
import {mkdirSync} from 'node:fs';
import {
  checkAndroidPermissions,
  checkAutolinking,
  checkCodegen,
} from './nativeLibraries.mts';
import {checkReleaseBundle} from './releaseBundle.mts';

const OUTPUT_DIRECTORY = 'build/phone-check';

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

const libraries = checkAutolinking();
checkAndroidPermissions(libraries);
checkCodegen(OUTPUT_DIRECTORY);
console.log(
  `Autolinking, permissions and codegen: ${libraries.length} libraries`,
);

for (const platform of ['ios', 'android'] as const) {
  const byteCount = checkReleaseBundle(platform, OUTPUT_DIRECTORY);
  console.log(`${platform} bytecode: ${(byteCount / 1e6).toFixed(2)} MB`);
}
