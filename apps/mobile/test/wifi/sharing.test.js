import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import Svg from 'react-native-svg';
import { WifiCode } from '@/components/wifi/WifiCode';
import { renderScreen } from '../support/render';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create({ overwrite }) {
      if (this.exists && !overwrite) throw new Error('The file exists');
      mockFiles.set(this.uri, '');
    }
    write(content, { encoding }) {
      mockFiles.set(this.uri, Buffer.from(content, encoding).toString());
    }
    delete() {
      mockFiles.delete(this.uri);
    }
  },
}));
jest.mock('@/services/platform/crash');

const FILE = 'file:///cache/wifi-qr.png';

async function show(network) {
  renderScreen(<WifiCode network={{ ssid: 'Casa & Co', security: 'WPA2', ...network }} />);
  await screen.findByLabelText('QR code for Casa & Co');
  screen.UNSAFE_getByType(Svg).instance.toDataURL = (done) => done(btoa('the image'));
}

test('hands the image to the share sheet as a PNG file, and deletes it on leaving', async () => {
  await show({ password: 'north;south9' });
  fireEvent.press(screen.getByText('Share image'));
  fireEvent.press(screen.getByText('Share image'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(shareAsync).toHaveBeenCalledWith(FILE, expect.objectContaining({ mimeType: 'image/png' }));
  expect(mockFiles.get(FILE)).toBe('the image');

  screen.unmount();
  expect(mockFiles.size).toBe(0);
});

test('says so when the share sheet fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await show({ password: 'north;south9' });
  fireEvent.press(screen.getByText('Share image'));
  expect(await screen.findByText('That could not be shared. Try again.')).toBeTruthy();
});

test.each([
  [{ password: 'north;south9' }, 'Wi-Fi: Casa & Co\nPassword: north;south9'],
  [{ password: '', security: 'open' }, 'Wi-Fi: Casa & Co\nNo password'],
])('copies words that a person can read: %j', async (network, text) => {
  await show(network);
  fireEvent.press(screen.getByText('Copy text'));
  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(text));
});
