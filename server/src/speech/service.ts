import type { Service } from '../context';

export const speechService: Service = () => {};
