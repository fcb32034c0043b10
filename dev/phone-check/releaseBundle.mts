import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {runCommand} from './runCommand.mts';

const MAX_BYTECODE_BYTES = 5_000_000;
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e)\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function listBundledModules(sourceMapPath: string): string[] {
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sections: {map: {sources: string[]}}[];
  };
  return sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source));
}

/** Builds the bundle and its bytecode with the flags of Gradle and Xcode. Returns the bytecode size. */
export function checkReleaseBundle(
  platform: 'ios' | 'android',
  outputDirectory: string,
): number {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

  runCommand(
    'node_modules/.bin/react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}/assets`,
    ],
    {API_BASE_URL: 'https://api.example.com'},
  );
  assert.deepEqual(
    listBundledModules(sourceMapPath).filter(modulePath =>
      DEVELOPMENT_MODULE_PATTERN.test(modulePath),
    ),
    [],
    `The ${platform} release bundle contains development modules`,
  );

  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const byteCount = statSync(bytecodePath).size;
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, got ${byteCount}`,
  );
  return byteCount;
}
