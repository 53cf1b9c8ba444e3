// Checks that autolinking covers every native library on both platforms, and
// that codegen accepts their specs. Needs no mobile SDK.
import fs from 'node:fs';
import path from 'node:path';
import {
  BUILD_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
  getPackageDirectory,
  runReactNativeCli,
} from './reactNativeCli.mjs';

function readPackageJson(directory) {
  return JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
}

function hasNativeCode(packageName) {
  return fs
    .readdirSync(getPackageDirectory(packageName))
    .some(name => PLATFORMS.includes(name) || name.endsWith('.podspec'));
}

function checkAutolinking(platform, libraryNames) {
  const {dependencies} = JSON.parse(runReactNativeCli('config', {platform}));
  const unlinkedNames = libraryNames.filter(
    name => !dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`${platform} does not link ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: ${libraryNames.length} native libraries linked`);
}

function checkCodegen(platform, libraryNames) {
  const outputPath = path.join(BUILD_DIRECTORY, 'codegen', platform);
  fs.rmSync(outputPath, {recursive: true, force: true});
  runReactNativeCli('codegen', {platform, outputPath});

  const fileNames = fs
    .readdirSync(outputPath, {recursive: true})
    .map(filePath => path.basename(filePath));
  const specNames = libraryNames
    .map(name => readPackageJson(getPackageDirectory(name)).codegenConfig?.name)
    .filter(Boolean);
  const missingNames = specNames.filter(
    name => !fileNames.includes(`${name}.h`),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `${platform} codegen wrote no header for ${missingNames.join(', ')}`,
    );
  }
  console.log(`${platform}: codegen passed for ${specNames.length} libraries`);
}

const nativeLibraryNames = Object.keys(
  readPackageJson(PROJECT_DIRECTORY).dependencies,
).filter(name => name !== 'react-native' && hasNativeCode(name));

for (const platform of PLATFORMS) {
  checkAutolinking(platform, nativeLibraryNames);
  checkCodegen(platform, nativeLibraryNames);
}
