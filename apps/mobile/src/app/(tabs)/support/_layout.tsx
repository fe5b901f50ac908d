export { TabStack as default } from '@/components/session/TabStack';

export const unstable_settings = { anchor: 'index' };
