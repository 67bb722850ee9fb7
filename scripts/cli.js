// Runs the `stock-voice-alert` command from a checkout, setting up whatever it needs first.
import { installWhatIsMissing } from './install.js';
import { buildWebIfOutdated } from './webBuild.js';

await installWhatIsMissing();
const [command, ...options] = process.argv.slice(2);
if (command === 'serve' && !process.env.WEB_DIR && !options.includes('--help'))
  buildWebIfOutdated();

const { register } = await import('tsx/esm/api');
register();
await import('../server/src/cli/main.ts');
