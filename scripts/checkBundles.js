// Checks the result of `expo export` against the size limits, and that it holds no development code.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 6_000_000;
const MAX_ASSET_BYTES = 3_500_000;

const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|scripts|test|bench)\/|^\/src\/engine\/festivals\/|espeak|wasm-media|mhah-panchang|@ishubhamx|astronomia|shaka-player|react-native-web/;

const getFileSize = (...segments) => statSync(path.join(...segments)).size;
const readJson = (...segments) => JSON.parse(readFileSync(path.join(...segments), 'utf8'));

function listProblems(platform, { bundle, assets }) {
  const bundleBytes = getFileSize(EXPORT_DIRECTORY, bundle);
  // The icons and the splash image are compiled into the native app, so they are counted from assets/.
  const assetBytes = [
    ...[...new Set(assets.map((asset) => asset.path))].map((assetPath) => getFileSize(EXPORT_DIRECTORY, assetPath)),
    ...readdirSync('assets').map((fileName) => getFileSize('assets', fileName)),
  ].reduce((sum, bytes) => sum + bytes, 0);
  const { sources } = readJson(EXPORT_DIRECTORY, `${bundle}.map`);

  console.log(`${platform}: bundle ${bundleBytes} bytes, fonts and images ${assetBytes} bytes`);
  return [
    bundleBytes > MAX_BUNDLE_BYTES && `bundle exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
    assetBytes > MAX_ASSET_BYTES && `assets exceed MAX_ASSET_BYTES=${MAX_ASSET_BYTES}`,
    !sources.includes('/src/App.js') && 'source map lacks /src/App.js, so its paths cannot be checked',
    ...sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)).map((source) => `bundle contains ${source}`),
  ]
    .filter(Boolean)
    .map((problem) => `${platform}: ${problem}`);
}

const { fileMetadata } = readJson(EXPORT_DIRECTORY, 'metadata.json');
const problems = ['android', 'ios'].flatMap((platform) => listProblems(platform, fileMetadata[platform]));
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
