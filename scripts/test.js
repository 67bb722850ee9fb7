// Runs every test, after setting up what they need. With `--real`, runs the checks that read ../shared.
import { getChromiumIfMissing } from './chromium.js';
import { installWhatIsMissing } from './install.js';
import { succeeds } from './shell.js';
import { buildWeb } from './builds.js';

const OWN_DATA = {
  'core and server': ['vitest', 'run', '--project', 'unit'],
  'app components': ['jest', '--config', 'app/jest.config.js'],
  browser: ['playwright', 'test', '--project', 'browser'],
};
const REAL_DATA = {
  'core and server on real data': ['vitest', 'run', '--project', 'real'],
  'browser on real data': ['playwright', 'test', '--project', 'real'],
};

await installWhatIsMissing();
await getChromiumIfMissing();
await buildWeb();

const suites = Object.entries(process.argv.includes('--real') ? REAL_DATA : OWN_DATA);
const failed = suites.filter(([, command]) => !succeeds('npx', command)).map(([name]) => name);
console.log(failed.length > 0 ? `Failed: ${failed.join(', ')}` : 'Every suite passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
