import { phoneApiUrl } from '@/config';

export const apiUrl = (path: string): string => phoneApiUrl + path;
