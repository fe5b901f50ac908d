import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createContext, use, useState } from 'react';
import { Modal, Share, TextInput } from 'react-native';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { shareText } from '@/services/platform/share';
import { confirm } from '@/stores/confirm.store';
import { usePreferences } from '@/stores/preferences.store';
import { useSessionStore } from '@/stores/session.store';
import { dismissToast, toast, useToasts } from '@/stores/toast.store';
import { renderScreen } from '../support/render';

const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

test('a question asked twice is confirmed once', async () => {
  renderScreen(<Screen />);
  const question = { title: 'Restart?', confirmLabel: 'Restart' };
  let answers;
  act(() => void (answers = Promise.all([confirm(question), confirm(question)])));
  await press('Restart');
  expect(await answers).toEqual([false, true]);
});

test('toasts take turns and are not repeated', () => {
  renderScreen(<Screen />);
  act(() => ['Saved', 'Saved', 'Sent'].forEach((message) => toast(message)));
  for (const message of ['Saved', 'Sent']) {
    expect(screen.getByText(/Saved|Sent/)).toHaveTextContent(message);
    act(() => dismissToast(useToasts.getState().queue[0]));
  }
  expect(screen.queryByText(/Saved|Sent/)).toBeNull();
});

test('the end of a session declines the open question and drops the toasts', async () => {
  useSessionStore.setState({ tokens: { token: 'token' } });
  renderScreen(<Screen />);
  let answer;
  act(() => {
    toast('Via Roma 1: the outage is over');
    answer = confirm({ title: 'Restart?', confirmLabel: 'Restart' });
  });
  act(() => useSessionStore.setState({ tokens: null }));
  expect(await answer).toBe(false);
  expect(screen.queryByText(/Via Roma|Restart/)).toBeNull();
});

test('a sheet with unsaved text closes only after a question', async () => {
  const onClose = jest.fn();
  renderScreen(<Sheet visible dirty title="Rename" onClose={onClose} />);
  await press('Close');
  await press('Keep editing');
  await press('Close');
  expect(onClose).not.toHaveBeenCalled();
  await press('Discard');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('a sheet, a sheet in it and a question share one Modal, and keep their contexts', async () => {
  const Room = createContext();
  const Name = () => <Text>{use(Room)}</Text>;
  renderScreen(
    <Sheet visible title="Outer">
      <Room value="Kitchen">
        <Sheet visible dirty title="Inner">
          <Name />
        </Sheet>
      </Room>
    </Sheet>,
  );
  expect(screen.getByText('Kitchen')).toBeOnTheScreen();
  await press('Close');
  expect(screen.getAllByRole('heading')).toHaveLength(1);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  await press('Keep editing');
  expect(screen.getByRole('heading')).toHaveTextContent('Inner');
});

test('a field in a sheet ends with what its owner made of the text', () => {
  function Form() {
    const [code, setCode] = useState('');
    const keepDigits = (text) => setCode(text.replace(/\D/g, ''));
    return (
      <Sheet visible title="Code">
        <TextField label="Digits" value={code} onChangeText={keepDigits} />
      </Sheet>
    );
  }
  renderScreen(<Form />);
  for (const text of ['1', '1x']) fireEvent.changeText(screen.getByLabelText('Digits'), text);
  expect(screen.UNSAFE_getByType(TextInput).props.value).toBe('1');
});

test('a form with unsaved text is left only after a question', async () => {
  function Form() {
    useLeaveGuard(true);
    return <Screen title="Edit Wi-Fi" />;
  }
  renderScreen(<Screen />, { routes: { form: Form } });
  act(() => router.push('/form'));
  await press('Back');
  await press('Keep editing');
  expect(screen.getByText('Edit Wi-Fi')).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('Edit Wi-Fi')).toBeNull());
});

test('a collapsed card is remembered', async () => {
  renderScreen(
    <Card title="Details" collapseId="details">
      <Text>Serial</Text>
    </Card>,
  );
  await press('Details');
  expect(screen.queryByText('Serial')).toBeNull();
  expect(usePreferences.getState().collapsed).toEqual({ details: true });
});

test('a secret is masked until the eye is pressed', async () => {
  renderScreen(<TextField secret label="Password" />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await press('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test("sharing opens the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await shareText('Line report');
  expect(share).toHaveBeenCalledWith({ message: 'Line report' });
});
