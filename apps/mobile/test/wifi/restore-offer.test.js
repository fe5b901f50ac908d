import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { create } from 'zustand';
import { RestoreOffer } from '@/components/wifi/RestoreOffer';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { api } from '@/services/backend/api';
import { queryClient } from '@/services/backend/query';
import { accountStorage } from '@/services/platform/storage';
import { useSessionStore } from '@/stores/session.store';
import { renderScreen } from '../support/render';

jest.mock('@/hooks/modem/useSnapshot');
jest.mock('@/hooks/session/useLine', () => ({ useLine: () => ({ id: 'line' }) }));
jest.mock('@/services/backend/api');

const BACKUP = { id: 'b', serial: 'OLD', reason: 'manual', createdAt: '2026-03-01T10:00:00.000Z' };
const OFFER = 'You have a new modem';
const remembered = () => accountStorage.get('restore-offer.line');

async function showOnHome(backups) {
  const useSerial = create(() => ({ serial: 'OLD' }));
  useSnapshot.mockImplementation(() => ({ snapshot: { modem: useSerial() } }));
  api.mockResolvedValue(backups);
  renderScreen(
    <QueryClientProvider client={queryClient}>
      <RestoreOffer />
    </QueryClientProvider>,
  );
  await waitFor(async () => expect(await remembered()).toEqual({ settled: 'OLD' }));
  return () => act(() => useSerial.setState({ serial: 'NEW' }));
}

beforeAll(() => useSessionStore.setState({ account: { id: 'home' } }));
afterEach(async () => {
  queryClient.clear();
  await accountStorage.wipe();
});

test('asks the backend nothing until the modem changes, then offers until declined', async () => {
  const swapModem = await showOnHome([BACKUP]);
  expect(api).not.toHaveBeenCalled();

  swapModem();
  await screen.findByText(OFFER);
  fireEvent.press(screen.getByText('No, thanks'));
  await waitFor(async () => expect(await remembered()).toMatchObject({ declined: 'NEW' }));
  await waitFor(() => expect(screen.queryByText(OFFER)).toBeNull());
});

test('with no backup to offer, it asks once and takes the new modem as settled', async () => {
  (await showOnHome([]))();
  await waitFor(async () => expect(await remembered()).toEqual({ settled: 'NEW' }));
  expect(api).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(OFFER)).toBeNull();
});
