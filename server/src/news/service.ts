import type { Service } from '../context';

export const newsService: Service = () => {};
