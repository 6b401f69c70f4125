import { join } from 'node:path';
import { authApi } from '@movietv/domain/auth/api';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';
import { beginSession, forgetSession } from '@/data/session';

configure({ asyncUtilTimeout: 30_000 });

const routes = getMockContext(join(__dirname, '../../../app/src/app'));
// Compiling a screen blocks this thread, which the server shares, so all are compiled before it has work.
routes.keys().forEach(routes);

beforeAll(() => backend.server.work());
// The server answers when it answers, so updates come outside `act` as they do on a phone.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(forgetSession);

/** Renders the whole app, with its real routes, on a phone where `account` is signed in or nobody is. */
export async function openApp(account, path = '/') {
  if (account) await beginSession({ token: account.token, user: await account.call(authApi.me) });
  await render(<ExpoRoot context={routes} location={path} />);
}

export const tap = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const fill = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

export const openSheets = () => screen.container.queryAll(({ type }) => type === 'Modal');

/** Android's back button goes to the topmost modal, or else to the app's handlers. */
export function pressBack() {
  const sheet = openSheets().at(-1);
  return act(() => (sheet ? sheet.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}
