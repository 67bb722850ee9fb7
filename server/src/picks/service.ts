import type { Service } from '../context';

export const picksService: Service = () => {};
