import type { Service } from '../context';

export const ingestService: Service = () => {};
