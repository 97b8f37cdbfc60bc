// Checks the output of `expo export --source-maps`: each Hermes bundle is small and holds no development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test-support)\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join(process.argv[2], '_expo/static/js', platform);
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.hbc')),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert.ok(
    sources.some((source) => /^\/?src\//.test(source)),
    'source paths are not relative to the project',
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
}
