export type * from './host';
export { QUEUE_SLOTS } from './lineup';
export { Listener } from './listener';
export { EMPTY_MEMORY, memorySchema, type Memory } from './memory';
export type { SayOptions } from './requestQueue';
export { INITIAL_VIEW } from './view';
