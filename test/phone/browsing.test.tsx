import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Share } from 'react-native';
import { forgetSession } from '@/data/session';
import { setNetwork } from './stand-ins/network';
import { openApp, tap } from './support/phone';

const { server, insertTitle } = backend;

const imagesKept = () =>
  (new Directory(Paths.cache, 'artwork').info().files ?? []).filter((name) => name.endsWith('.webp'));

test('a viewer likes and shares a title, and signing out takes its images off the phone', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const film = await insertTitle(server, { posterKey: 'images/poster.1QcSHQRnh493V4dIh4eXh1h4kJUI' });
  await openApp(await server.signIn());
  await tap('Details');
  await tap('Share');
  expect(share.mock.calls[0][0].message).toContain(`${server.origin}/title/${film.id}`);

  await tap('Like');
  await waitFor(async () =>
    expect(await server.db.selectFrom('likes').selectAll().execute()).toHaveLength(1),
  );
  expect(imagesKept()).not.toEqual([]);

  await act(forgetSession);
  expect(imagesKept()).toEqual([]);
});

test('a like made offline is in Liked at once, and is sent on any network that reaches the server', async () => {
  await insertTitle(server, { name: 'Noon Train' });
  const viewer = await server.signIn();
  const likes = () => server.db.selectFrom('likes').selectAll().where('userId', '=', viewer.id).execute();
  await openApp(viewer);
  await screen.findByRole('button', { name: 'Like' });

  await act(() => setNetwork({ isConnected: false }));
  await screen.findByText('You are offline');
  await tap('Like');
  await tap(/^My/, /tab|button/);
  await screen.findByRole('tab', { name: 'Liked' });
  await screen.findByRole('button', { name: /Noon Train|Harbor Lights/ });
  expect(await likes()).toEqual([]);

  await act(() => setNetwork({ isConnected: true }));
  await waitFor(async () => expect(await likes()).toHaveLength(1));

  await act(() => setNetwork({ isConnected: true, reachesGoogle: false }));
  await waitFor(() => expect(screen.queryByText('You are offline')).toBeNull());
});
