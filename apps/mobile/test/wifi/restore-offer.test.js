import { lineRoutes, wifiRoutes } from '@modem/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RestoreOffer } from '@/components/wifi/RestoreOffer';
import { accountStorage } from '@/services/platform/storage';
import { readingOf } from '../../../../packages/core/test/line/readings';
import { showLine, snapshotOf } from '../support/line';

const BACKUP = {
  id: 'b',
  lineId: 'line',
  format: 1,
  model: null,
  serial: 'OLD',
  reason: 'manual',
  createdAt: '2026-03-01T10:00:00.000Z',
  networks: [],
};
const OFFER = 'You have a new modem';
const remembered = () => accountStorage.get('restore-offer.line');

async function showOnHome(list) {
  let serial = 'OLD';
  const backups = jest.fn(() => list);
  const { line } = showLine(<RestoreOffer />, {
    answers: [
      [lineRoutes.snapshot, () => snapshotOf(readingOf({ modem: { serial } }, Date.now()))],
      [wifiRoutes.backups, backups],
    ],
  });
  await waitFor(async () => expect(await remembered()).toEqual({ settled: 'OLD' }));
  function swapModem() {
    serial = 'NEW';
    return line.refresh();
  }
  return { backups, swapModem };
}

test('asks the backend nothing until the modem changes, then offers until declined', async () => {
  const { backups, swapModem } = await showOnHome([BACKUP]);
  expect(backups).not.toHaveBeenCalled();

  await swapModem();
  await screen.findByText(OFFER);
  fireEvent.press(screen.getByText('No, thanks'));
  await waitFor(async () => expect(await remembered()).toMatchObject({ declined: 'NEW' }));
  await waitFor(() => expect(screen.queryByText(OFFER)).toBeNull());
});

test('with no backup to offer, it asks once and takes the new modem as settled', async () => {
  const { backups, swapModem } = await showOnHome([]);
  await swapModem();
  await waitFor(async () => expect(await remembered()).toEqual({ settled: 'NEW' }));
  expect(backups).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(OFFER)).toBeNull();
});
