// Bundles the app for Android and iOS, which catches imports that only the web accepts.
import { join } from 'node:path';
import { installWhatIsMissing } from './install.js';
import { ROOT, run } from './shell.js';

// The bytecode compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await installWhatIsMissing();
run(
  'npx',
  ['expo', 'export', '-p', 'android', '-p', 'ios', '--output-dir', '.expo/phones', ...bytecode],
  {
    cwd: join(ROOT, 'app'),
  },
);
