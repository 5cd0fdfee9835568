// Builds the release bundle of each platform, compiles it with Hermes and checks its size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_MEGABYTES = 7;

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const reactNativeManifestPath = createRequire(import.meta.url).resolve(
  'react-native/package.json',
);

/** Returns the compiler that React Native depends on, whose bytecode version matches its runtime. */
function getHermescPath() {
  const packageDirectory = dirname(
    createRequire(reactNativeManifestPath).resolve('hermes-compiler'),
  );
  return join(packageDirectory, 'hermesc', HERMESC_PATHS[process.platform]);
}

function runCommand(executablePath, commandArguments) {
  execFileSync(executablePath, commandArguments, { stdio: 'inherit' });
}

/** Writes the bundle and the bytecode of `platform` to dist/ and returns the bytecode's path. */
function buildBytecode(platform) {
  const outputDirectory = join('dist', platform);
  const bundlePath = join(outputDirectory, 'index.bundle');
  const bytecodePath = join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  // The options match those of the Gradle and Xcode release builds.
  runCommand(process.execPath, [
    join(dirname(reactNativeManifestPath), 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(getHermescPath(), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

for (const platform of PLATFORMS) {
  const megabytes = statSync(buildBytecode(platform)).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    console.error(
      `${platform} bytecode exceeds the limit of ${MAX_BYTECODE_MEGABYTES} MB`,
    );
    process.exitCode = 1;
  }
}
