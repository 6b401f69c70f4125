import { authApi } from '@movietv/domain/auth/api';
import { afterEach, expect, vi } from 'vitest';
import WebSocket from 'ws';
import { test } from '../support/api-test';
import { socketWorld } from './worlds';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
  vi.restoreAllMocks();
});

/** From now on, `intercept` sees each event that a new socket gets, and swallows it by returning true. */
function tapSockets(intercept = () => false) {
  const sockets = [];
  class Tapped extends WebSocket {
    constructor(...opening) {
      super(...opening);
      sockets.push(this);
    }
    emit(name, ...details) {
      return (name === 'message' && intercept(JSON.parse(details[0]), this)) || super.emit(name, ...details);
    }
  }
  vi.stubGlobal('WebSocket', Tapped);
  return sockets;
}

test('a message whose acknowledgement was lost is sent again, and stored once', async ({ server }) => {
  const world = await socketWorld(server);
  const sockets = tapSockets((event, socket) => {
    if (event.type !== 'accepted' || socket !== sockets[0]) return false;
    socket.terminate();
    server.clock.advance(60);
    return true;
  });
  const sora = await world.enter('소라');

  await sora.send('Once');

  expect(sockets).toHaveLength(2);
  expect(sora.texts()).toEqual(['Once']);
  expect((await world.enter('Jun')).texts()).toEqual(['Once']);
});

test('a message that the server failed on after saving it is stored once when it is sent again', async ({
  server,
}) => {
  const world = await socketWorld(server);
  let failures = 0;
  tapSockets(({ type, key }, socket) => {
    if (type !== 'accepted' || failures++ > 0) return false;
    return socket.emit(
      'message',
      JSON.stringify({ type: 'refused', key, code: 'server_error', details: {} }),
    );
  });
  const sora = await world.enter('소라');
  await expect(sora.send('Goal')).rejects.toMatchObject({ code: 'server_error' });

  for (const texts of [['Goal'], ['Goal', 'Goal']]) {
    server.clock.advance(2);
    await sora.send('Goal');
    expect(sora.texts()).toEqual(texts);
  }
});

test('what happens while history is on its way is not lost', async ({ server }) => {
  const world = await socketWorld(server);
  const sora = await world.enter('소라');
  await sora.send('Rude');
  const heard = [];
  tapSockets((event) => void heard.push(event.messageId ?? event.messages?.at(-1).text));
  const realFetch = fetch;
  vi.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...request) => {
    const history = await realFetch(...request);
    const [rude] = sora.state.getState().messages;
    await world.hide(rude);
    server.clock.advance(2);
    await sora.send('Sorry');
    await vi.waitUntil(() => heard.includes(rude.id) && heard.includes('Sorry'), 10_000);
    return history;
  });

  expect((await world.enter('Jun')).texts()).toEqual(['Sorry']);
});

test('viewers who are cut off together return at different moments', async ({ server }) => {
  const world = await socketWorld(server);
  const sockets = tapSockets();
  const viewers = [await world.enter('소라'), await world.enter('Jun')];
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const random = vi.spyOn(Math, 'random');

  for (const [index, luck] of [0.25, 0.75].entries()) {
    random.mockReturnValue(luck);
    sockets[index].terminate();
    await viewers[index].reaches('reconnecting');
  }

  vi.advanceTimersByTime(1000);
  expect(sockets).toHaveLength(3);
  vi.advanceTimersByTime(1000);
  await Promise.all(viewers.map((viewer) => viewer.reaches('connected')));
});

test('a socket that has gone silent is given up', async ({ server }) => {
  const world = await socketWorld(server);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const sora = await world.enter('소라');

  vi.advanceTimersByTime(39_000);
  expect(sora.state.getState().status).toBe('connected');
  vi.advanceTimersByTime(1000);
  expect(sora.state.getState().status).toBe('reconnecting');
});

test('when access ends the room empties, says why and stays closed', async ({ server }) => {
  const sora = await (await socketWorld(server)).enter('소라');
  await sora.send('Hello');

  await sora.user.call(authApi.signOut);
  await sora.reaches('refused');
  sora.online.setState(false);

  expect(sora.state.getState()).toMatchObject({
    status: 'refused',
    refusal: { code: 'sign_in_required' },
    messages: [],
  });
});
