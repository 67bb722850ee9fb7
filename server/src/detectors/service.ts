import type { Service } from '../context';

export const detectorsService: Service = () => {};
