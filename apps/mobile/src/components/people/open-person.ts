import { router } from 'expo-router';

export const openPerson = (id: string): void =>
  router.push({ pathname: '/modem/person/[id]', params: { id } });
