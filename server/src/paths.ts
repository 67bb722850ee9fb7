import { fileURLToPath } from 'node:url';

// Every file that the server finds beside its own code is named here, because the bundled package
// has another layout than the checkout.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const SPEECH_WORKER = beside('./speech/speechWorker.js');
export const WEB_BUILD = beside('../../app/dist');
export const MIGRATIONS = beside('../migrations');
export const DATABASE_WORKER = beside('./storage/embedded.worker.js');
