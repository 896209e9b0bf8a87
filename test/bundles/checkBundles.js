// Exports the Android and iOS bundles, and fails if either holds anything from dev/ or test/.
import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ROOT, runExpo } from './runExpo.js';

const PLATFORMS = ['android', 'ios'];
const OUTPUT = path.join(ROOT, 'out/bundles');
const NOT_FOR_PHONES = /^\/(dev|test|bench|server|node_modules\/react-native-web)\//;

const readJson = async (file) => JSON.parse(await readFile(path.join(OUTPUT, file), 'utf8'));

console.log('Exporting the phone bundles…');
const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
await runExpo(['export', ...platformFlags, '--no-bytecode', '--source-maps', '--output-dir', OUTPUT]);

const { fileMetadata } = await readJson('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const { sources } = await readJson(`${bundle}.map`);

  // Were paths ever written another way, the search below would pass by finding nothing.
  assert.ok(sources.includes('/index.js'), `The ${platform} source map doesn't list /index.js`);
  const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));
  assert.ok(strays.length === 0, `The ${platform} bundle holds ${strays.join(', ')}`);

  const { size } = await stat(path.join(OUTPUT, bundle));
  console.log(
    `${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB, none from dev/ or test/`,
  );
}
