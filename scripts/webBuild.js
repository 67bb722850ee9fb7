import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT, run, TO_STDERR } from './shell.js';

const APP = join(ROOT, 'app');
const STAMP = join(APP, 'dist/.sources');

function filesIn(folder, recursive) {
  return readdirSync(join(ROOT, folder), { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile() && !/\.test(kit)?\./.test(entry.name))
    .map((entry) => join(entry.parentPath, entry.name));
}

function fingerprint() {
  const sources = ['app/src', 'app/assets', 'core/src'].flatMap((folder) => filesIn(folder, true));
  const hash = createHash('sha256');
  for (const file of [
    join(ROOT, 'package-lock.json'),
    ...filesIn('app', false),
    ...sources,
  ].sort()) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the app's web version, unless it was built from these very sources. */
export function buildWebIfOutdated() {
  const sources = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;
  console.error('Building the web version of the app.');
  run('npx', ['expo', 'export', '--platform', 'web'], { cwd: APP, stdio: TO_STDERR });
  writeFileSync(STAMP, sources);
}
