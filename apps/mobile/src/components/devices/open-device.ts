import { openInTab } from '@/utils/open-in-tab';

export const openDevice = (mac: string): void =>
  openInTab({ pathname: '/modem/device/[mac]', params: { mac } });
