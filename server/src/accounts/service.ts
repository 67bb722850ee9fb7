import type { Service } from '../context';

export const accountsService: Service = () => {};
