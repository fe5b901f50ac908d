import { router } from 'expo-router';

export const openDevice = (mac: string): void =>
  router.push({ pathname: '/modem/device/[mac]', params: { mac } }, { withAnchor: true });
