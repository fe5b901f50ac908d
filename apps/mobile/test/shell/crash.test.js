import { log, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { reportError } from '@/services/platform/crash';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { crashlytics: true } } }));

test('a report reaches Crashlytics with its context, and without the data it quotes', () => {
  reportError(new SyntaxError('Unexpected token in {"password":"blue-otter-77"}\nagain'), 'parse');
  const [, error] = recordError.mock.calls[0];
  expect(log).toHaveBeenCalledWith(expect.anything(), 'parse');
  expect(error.message).toBe('Unexpected token in …');
  expect(error.stack).toContain('crash.test.js');
  expect(error.stack).not.toContain('blue-otter');
});

test('a failure to report is swallowed', () => {
  recordError.mockImplementationOnce(() => {
    throw new Error('not linked');
  });
  expect(() => reportError(new Error('fault'), 'test')).not.toThrow();
});

test('a build without Firebase logs to the console', () => {
  Constants.expoConfig.extra.crashlytics = false;
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  reportError('text', 'test');
  expect(consoleError).toHaveBeenCalledWith('test', expect.any(Error));
  expect(recordError).not.toHaveBeenCalled();
});
