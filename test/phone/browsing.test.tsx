import { act, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Share } from 'react-native';
import { forgetSession } from '@/data/session';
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
