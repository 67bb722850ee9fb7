// Runs the `stock-voice-alert` command from a checkout, setting up whatever it needs first.
import { buildServer, buildWeb } from './builds.js';
import { installWhatIsMissing } from './install.js';

await installWhatIsMissing();
await buildServer();
const [command, ...options] = process.argv.slice(2);
if (command === 'serve' && !process.env.WEB_DIR && !options.includes('--help')) await buildWeb();
await import('../server/dist/main.js');
