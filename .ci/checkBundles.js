// Checks the output of `npm run export`: styles, no development code, and a bounded size.
const assert = require('node:assert');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|server|tests)\//;

for (const platform of ['android', 'ios']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(fileName, `${directory} has no Hermes bytecode`);
  const bundlePath = path.join(directory, fileName);
  const { sources, sourcesContent } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${size} bytes of Hermes bytecode from ${sources.length} files`);

  assert(sources.includes('/App.tsx'), 'The source map does not list /App.tsx');
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    []
  );
  // A second Metro process empties NativeWind's style module, and the export still succeeds.
  const styleIndex = sources.findIndex((source) => source.endsWith(`/.cache/${platform}.js`));
  assert(
    sourcesContent[styleIndex]?.includes('bg-surface'),
    `The ${platform} bundle has no NativeWind styles`
  );
  assert(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
