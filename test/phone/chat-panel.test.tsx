import { chatApi } from '@movietv/domain/chat/api';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';
import { MeContext } from '@/data/auth';
import { ChatContext } from '@/data/chat/use-room';
import { keyOf } from '@/data/queries';
import { ChatPanel } from '@/panels/chat/chat-panel';
import { restoreLanguage } from '@/strings/language';
import { memoryRooms } from '../chat/memory-chat';
import { fill, tap } from './support/phone';

jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: () => true }));

beforeAll(restoreLanguage);

async function openPanel() {
  const rooms = memoryRooms({ now: () => new Date(0) });
  const [me, online] = [{ id: 'sora', nickname: '소라' }, createStore(() => true)];
  const queries = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } } });
  queries.setQueryData(keyOf(chatApi.blocks), []);
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <QueryClientProvider client={queries}>
        <MeContext value={me}>
          <ChatContext value={rooms.chatFor(me, online)}>{children}</ChatContext>
        </MeContext>
      </QueryClientProvider>
    </SafeAreaInsetsContext>
  );
  await render(<ChatPanel room="sports" />, { wrapper });

  const sayAs = (id, text) =>
    act(() => {
      const room = rooms.chatFor({ id, nickname: id }).room('sports');
      room.join();
      return room.send(text);
    });
  return { online, sayAs, field: screen.getByLabelText('Message') };
}

test('the send key sends, the field then empties, and what was sent has no flag', async () => {
  const { field } = await openPanel();
  await fill('Message', '이겼다 👨‍👩‍👧‍👦');
  expect(screen.getByText('5/200')).toBeVisible();

  await fireEvent(field, 'submitEditing');

  expect(await screen.findByText('소라 이겼다 👨‍👩‍👧‍👦')).toBeVisible();
  expect(field).toHaveDisplayValue('');
  expect(screen.queryByRole('button', { name: /^Report/ })).toBeNull();
});

test('text outlasts a refusal and a lost connection', async () => {
  const { field, online, sayAs } = await openPanel();
  await sayAs('sora', 'From my tablet');
  await fill('Message', 'From my phone');
  await tap('Send');
  expect(await screen.findByText(/only just sent a message/)).toBeVisible();

  await act(() => online.setState(false));

  expect(screen.getByText('Reconnecting to chat…')).toBeVisible();
  expect(field).toBeDisabled();
  expect(field).toHaveDisplayValue('From my phone');
});

test('text outlasts hiding the chat, and stays in its own room', async () => {
  await openPanel();
  await fill('Message', 'Half a thought');

  await screen.rerender(<ChatPanel key="news" room="news" />);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  await screen.rerender(<ChatPanel room="sports" />);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('a flag reports the message that was under the finger when it came down', async () => {
  const { sayAs } = await openPanel();
  await sayAs('pest', 'Rude');
  const flag = screen.getByRole('button', { name: 'Report what pest said' });

  await fireEvent(flag, 'pressIn');
  await sayAs('jun', 'Fine');
  await fireEvent.press(flag);

  expect(screen.getByRole('button', { name: 'Block pest' })).toBeVisible();
});
