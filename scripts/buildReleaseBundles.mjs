// Builds the Android and iOS release bundles into build/, compiles them to
// Hermes bytecode, and checks their modules and size. Needs no mobile SDK.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {
  BUILD_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
  getPackageDirectory,
  runReactNativeCli,
} from './reactNativeCli.mjs';

const ANDROID_BYTECODE_LIMIT_BYTES = 5_000_000;
const FORBIDDEN_DIRECTORIES = [
  path.join(PROJECT_DIRECTORY, 'dev'),
  getPackageDirectory('react-native-web'),
];
const HERMESC_PATH_BY_HOST = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function buildBundle(platform) {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    // As in the Gradle and Xcode builds, which leave optimization to Hermes.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  });
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return {bundlePath, modulePaths: sources};
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = path.join(
    getPackageDirectory('hermes-compiler'),
    HERMESC_PATH_BY_HOST[process.platform],
  );
  // The flags of the Gradle release build.
  const flags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function isForbiddenModule(modulePath) {
  return FORBIDDEN_DIRECTORIES.some(directory =>
    modulePath.startsWith(directory + path.sep),
  );
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const {bundlePath, modulePaths} = buildBundle(platform);
  const forbiddenModulePath = modulePaths.find(isForbiddenModule);
  if (forbiddenModulePath) {
    throw new Error(
      `${platform} bundle contains development module ${forbiddenModulePath}`,
    );
  }

  const bundleBytes = fs.statSync(bundlePath).size;
  const bytecodeBytes = fs.statSync(compileBytecode(bundlePath)).size;
  console.log(
    `${platform}: ${modulePaths.length} modules, JavaScript ${formatMegabytes(bundleBytes)}, bytecode ${formatMegabytes(bytecodeBytes)}`,
  );
  if (platform === 'android' && bytecodeBytes >= ANDROID_BYTECODE_LIMIT_BYTES) {
    throw new Error(
      `android bytecode has ${bytecodeBytes} bytes, expected fewer than ${ANDROID_BYTECODE_LIMIT_BYTES}`,
    );
  }
}
