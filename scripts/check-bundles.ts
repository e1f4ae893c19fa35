import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './expo-cli';

const PLATFORMS = ['android', 'ios'] as const;
const ADAPTERS_DIRECTORY = 'src/services/native';
const BYTECODE_TARGET_MB = 6.3;
const TOTAL_TARGET_MB = 9;
const BYTES_PER_MB = 1_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^(?:dev|test)\/|^src\/.*\.test\.tsx?$/;

/** The Hermes compiler for Linux exists for x64 only. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** Paths relative to the output directory. */
type ExportedFiles = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], ExportedFiles> };

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listAdapterPaths(): string[] {
  return readdirSync(path.join(PROJECT_ROOT, ADAPTERS_DIRECTORY), { recursive: true, encoding: 'utf8' })
    .map(fileName => path.posix.join(ADAPTERS_DIRECTORY, ...fileName.split(path.sep)))
    .filter(filePath => filePath.endsWith('.ts') && !DEVELOPMENT_SOURCE_PATTERN.test(filePath));
}

function checkSources(platform: string, sourceMapPath: string): void {
  const sourcePaths = readJson<{ sources: string[] }>(sourceMapPath).sources.map(source => source.replace(/^\//, ''));

  const missingPaths = listAdapterPaths().filter(adapterPath => !sourcePaths.includes(adapterPath));
  assert.deepEqual(missingPaths, [], `Bundle lacks adapters: platform=${platform}, paths=${missingPaths}`);

  const developmentPaths = sourcePaths.filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
  assert.deepEqual(developmentPaths, [], `Bundle contains development code: platform=${platform}, paths=${developmentPaths}`);
  console.log(`${platform}: ${sourcePaths.length} modules, including every adapter and nothing from dev/ or test/`);
}

function printSize(label: string, filePaths: string[], targetMb: number): void {
  const sizeMb = filePaths.reduce((byteCount, filePath) => byteCount + statSync(filePath).size, 0) / BYTES_PER_MB;
  console.log(`${label}: ${sizeMb.toFixed(2)} MB (target ${targetMb} MB, ${sizeMb <= targetMb ? 'met' : 'missed'})`);
}

function printAndroidSizes(outputDirectory: string, { bundle, assets }: ExportedFiles): void {
  if (!CAN_COMPILE_BYTECODE) {
    console.log(`Android sizes are not measured without a Hermes compiler: platform=${process.platform}, arch=${process.arch}`);
    return;
  }
  const bundlePath = path.join(outputDirectory, bundle);
  const assetPaths = new Set(assets.map(asset => path.join(outputDirectory, asset.path)));
  printSize('Android Hermes bytecode', [bundlePath], BYTECODE_TARGET_MB);
  printSize('Android bytecode and assets', [bundlePath, ...assetPaths], TOTAL_TARGET_MB);
}

function checkBundles(): void {
  const outputDirectory = createTemporaryDirectory();
  runExpo([
    'export',
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'],
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    checkSources(platform, path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`));
  }
  printAndroidSizes(outputDirectory, fileMetadata.android);
}

checkBundles();
