// Builds what the published package holds: the server as plain JavaScript, and the app's web version.
import { copyFileSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { installWhatIsMissing } from './install.js';
import { ROOT } from './shell.js';
import { buildWebIfOutdated } from './webBuild.js';

const DIST = join(ROOT, 'server/dist');
const CORE = '@stock-voice-alert/core';

const dependenciesOf = (folder) =>
  JSON.parse(readFileSync(join(ROOT, folder, 'package.json'), 'utf8')).dependencies;

/** The package has no workspaces, so the root must ask for all that the server and the core need. */
function runtimeDependencies() {
  const declared = dependenciesOf('.');
  const lacking = Object.entries({ ...dependenciesOf('core'), ...dependenciesOf('server') }).filter(
    ([name, version]) => name !== CORE && declared[name] !== version,
  );
  if (lacking.length === 0) return Object.keys(declared);
  throw new Error(
    `Add to the root's dependencies: ${lacking.map((pair) => pair.join('@')).join(' ')}`,
  );
}

async function bundleServer() {
  const { build } = await import('esbuild');
  const common = {
    absWorkingDir: ROOT,
    outdir: DIST,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: runtimeDependencies(),
  };
  rmSync(DIST, { recursive: true, force: true });
  // The bundle lies as deep as the sources do, so the paths in `paths.ts` hold for both.
  await build({ ...common, entryPoints: { main: 'server/src/cli/main.ts' }, splitting: true });
  await build({ ...common, entryPoints: { 'speech/speechWorker': 'server/src/speech/worker.ts' } });
  mkdirSync(join(DIST, 'storage'));
  copyFileSync(
    join(ROOT, 'server/src/storage/embedded.worker.js'),
    join(DIST, 'storage/embedded.worker.js'),
  );
}

// npm runs `prepare` after every install in a checkout, where the package is not needed. It also
// runs it for `npm pack` and, from another folder, for an install from a git address.
const { npm_command: command, INIT_CWD: calledFrom = ROOT } = process.env;
const isCheckoutInstall =
  command !== 'pack' && command !== 'publish' && (resolve(calledFrom) + sep).startsWith(ROOT);
if (!isCheckoutInstall) {
  await installWhatIsMissing();
  await bundleServer();
  buildWebIfOutdated();
}
