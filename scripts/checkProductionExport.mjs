// Fails if a bundle in the given export directory includes a module from dev/.
import assert from 'node:assert';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const [outputDirectory] = process.argv.slice(2);
const sourceMapPaths = readdirSync(outputDirectory, { recursive: true }).filter((name) =>
  name.endsWith('.map'),
);
assert.equal(sourceMapPaths.length, 2, 'Expected one source map each for iOS and Android');

for (const sourceMapPath of sourceMapPaths) {
  const { sources } = JSON.parse(readFileSync(path.join(outputDirectory, sourceMapPath), 'utf8'));
  assert.ok(sources.includes('/src/App.tsx'), `${sourceMapPath} does not list /src/App.tsx`);
  const devSources = sources.filter((source) => /^\/(dev|e2e|src\/testing)\//.test(source));
  assert.deepEqual(devSources, [], `${sourceMapPath} lists development modules: ${devSources}`);
}
console.log('The iOS and Android bundles hold nothing from dev/.');
