// The whole app under a phone's preset, against the real server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createElement } from 'react';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { startServer } from '../../../e2e/support/server';
import { newSandbox, sandbox } from './fileSystem';
import { freshPhone, phone } from './nativeModules';
import { setConnected } from './network';
import { loadStyles } from './styles';

const ROOT = join(__dirname, '../../..');

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
configure({ asyncUtilTimeout: 20_000 });

export const world = { server: null };

beforeAll(async () => {
  loadStyles();
  world.server = await startServer({
    entry: join(ROOT, 'server/src/cli.ts'),
    env: { NODE_OPTIONS: '--import tsx' },
  });
  phone.serverUrl = world.server.url;
});
afterAll(() => world.server.stop());

beforeEach(async () => {
  // Real replies arrive when they like, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
  Object.assign(phone, freshPhone());
  newSandbox();
  setConnected(true);
});
afterEach(() => rmSync(sandbox.root, { recursive: true, force: true }));

// Not `renderRouter`, whose fake timers would stop real HTTP.
export function launch() {
  render(
    createElement(ExpoRoot, { context: getMockContext(join(ROOT, 'mobile/app')), location: '/' }),
  );
}

export async function tap(name, role = 'button') {
  const targets = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(targets.at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn({ email }) {
  await type('E-mail', email);
  await type('Digit 1', await world.server.codeFor(email, () => tap('Send code')));
  await screen.findByRole('heading', { name: /^Cases?$/ });
}

export async function chooseLocation(query, name) {
  await tap(/Choose location/);
  await type('Search locations', query);
  await tap(name);
}
