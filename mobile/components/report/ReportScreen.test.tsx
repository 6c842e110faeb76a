import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { chooseLocation, launch, signIn, tap, type, world } from '@/test/screens/app';
import { sandbox } from '@/test/screens/fileSystem';
import { cameraPhoto, phone } from '@/test/screens/nativeModules';
import { setConnected } from '@/test/screens/network';
import { foundSchool } from '../../../e2e/support/school';

async function signedInReporter() {
  const teacher = await (await foundSchool(world.server)).add('reporter', 'teacher');
  launch();
  await signIn(teacher);
  return teacher;
}

async function expectOnlyCase(person, expected) {
  await waitFor(async () => {
    const { items } = await person.call('GET', '/cases');
    expect(items).toHaveLength(1);
    expect(await person.call('GET', `/cases/${items[0].id}`)).toMatchObject(expected);
  });
}

test('a report with a camera photo arrives, upright and fitted', async () => {
  const teacher = await signedInReporter();
  await tap('Report with a photo');
  await tap('Torch', 'switch');
  await screen.findByTestId('lit-camera');
  await tap('Shutter');
  await type('Title', 'ab');
  await chooseLocation('b 204', /Building B › Floor 2 › Room 204/);
  await tap('Submit');
  await screen.findByText('Use at least 3 characters.');

  await type('Title', 'Leaking tap');
  await tap('Urgent', 'radio');
  await tap('Submit');
  await screen.findByRole('heading', { name: 'Leaking tap' });
  await expectOnlyCase(teacher, {
    priority: 'urgent',
    locationPath: 'Building B › Floor 2 › Room 204',
    photos: [{ width: 1200, height: 1600 }],
  });
  expect(phone.notifications.granted).toBe(true);

  await tap('Photo 1');
  await waitFor(() =>
    expect(readdirSync(join(sandbox.root, 'documents', teacher.id, 'images'))).toHaveLength(2),
  );
  expect(readdirSync(join(sandbox.root, 'documents', teacher.id, 'photos'))).toEqual([]);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${world.server.url}/api/health` }),
  );
});

test("queued photos still upload after the cache folder is cleared and the app's folder moves", async () => {
  const teacher = await signedInReporter();
  phone.isCameraAllowed = false;
  phone.library = [await cameraPhoto(), await cameraPhoto()];
  await tap('Report with a photo');
  await screen.findByText("The camera can't be used");
  await tap('Choose from library');
  await type('Title', 'Flooded basement');
  await chooseLocation('boiler', /Boiler room/);
  act(() => setConnected(false));
  await tap('Submit');
  await screen.findByText('Pending upload');
  screen.unmount();

  rmSync(join(sandbox.root, 'cache'), { recursive: true });
  renameSync(sandbox.root, (sandbox.root += '-updated'));
  launch();
  await screen.findByText('Pending upload');
  act(() => setConnected(true));
  await expectOnlyCase(teacher, { title: 'Flooded basement', photos: [{}, {}] });
});

test('the draft and the chosen photo are there after the system killed the app behind the picker', async () => {
  const teacher = await signedInReporter();
  await tap('New Case');
  await type('Title', 'Cracked window');
  await chooseLocation('101', /Room 101/);
  screen.unmount();

  phone.pendingPick = { canceled: false, assets: [await cameraPhoto()] };
  launch();
  await tap('New Case');
  await screen.findByRole('button', { name: 'Photo 1' });
  await tap('Submit');
  await expectOnlyCase(teacher, { title: 'Cracked window', photos: [{}] });
});
