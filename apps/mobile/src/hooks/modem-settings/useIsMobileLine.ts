import { useSnapshot } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';

export function useIsMobileLine(): boolean {
  const access = useSnapshot().snapshot?.line?.access;
  return useLine().technology === 'FWA' || access === 'cellular';
}
