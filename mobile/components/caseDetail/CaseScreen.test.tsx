import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launch, signIn, tap, type, world } from '@/test/screens/app';
import { phone, tapNotification } from '@/test/screens/nativeModules';
import { foundSchool } from '../../../e2e/support/school';

async function janitorOnDuty() {
  const school = await foundSchool(world.server);
  const janitor = await school.add('janitor', 'janitor');
  launch();
  await signIn(janitor);
  // The token is saved once the socket is up.
  await waitFor(async () =>
    expect((await janitor.call('GET', '/me')).member.pushToken).toBeTruthy(),
  );
  return { school, janitor };
}

test('a janitor accepts a case, plans it with the calendar, and completes it with a photo', async () => {
  const { school, janitor } = await janitorOnDuty();
  const { id } = await school.report(school.admin);
  await tap(/Leaking tap/);
  await tap('Accept');
  await tap('Plan');
  await tap('Other day');
  act(() =>
    screen
      .UNSAFE_getByType(DateTimePicker)
      .props.onChange({ type: 'set' }, new Date(2031, 2, 30, 23, 30)),
  );
  await tap('30 min', 'radio');
  await tap('Save');
  await screen.findByText(/^You plan to fix this/);
  await tap('Start');
  await tap('Complete');
  await type('Note', 'Fixed tap');
  await tap('Take photo');
  await tap('Shutter');
  await screen.findByRole('button', { name: 'Photo 1' });
  await tap('Complete');

  await screen.findByText('You fixed this');
  await waitFor(async () =>
    expect(await janitor.call('GET', `/cases/${id}`)).toMatchObject({
      status: 'done',
      plannedDate: '2031-03-30',
      photos: [{ eventId: expect.any(String) }],
    }),
  );
});

test('a push goes to the tray, and a tap opens its case once, also from a cold start', async () => {
  phone.notifications = { granted: true };
  const { school } = await janitorOnDuty();
  await school.report(school.admin, { title: 'Burst pipe', priority: 'urgent' });
  await waitFor(() => expect(phone.tray).toHaveLength(1));
  const [push] = phone.tray;
  expect(push.trigger).toEqual(Platform.OS === 'android' ? { channelId: 'cases' } : null);
  screen.unmount();

  tapNotification(push);
  launch();
  await screen.findByRole('heading', { name: 'Burst pipe' });
  act(() => tapNotification(push));
  await tap('Back');
  await screen.findByRole('heading', { name: 'Cases' });
  expect(screen.queryByRole('heading', { name: 'Burst pipe' })).toBeNull();
});

test('a push tapped while signed out opens its case after the sign-in', async () => {
  const school = await foundSchool(world.server);
  const { id } = await school.report(school.admin, { title: 'Burst pipe' });
  tapNotification({ identifier: 'push', content: { data: { caseId: id } } });
  launch();
  await signIn(school.admin);
  expect(await screen.findByRole('heading', { name: 'Burst pipe' })).toBeOnTheScreen();
});

test('with notifications denied a push shows in the app, and Profile has a hint', async () => {
  phone.notifications = { granted: false, canAskAgain: false };
  const { school } = await janitorOnDuty();
  await tap('Profile', Platform.OS === 'ios' ? 'button' : 'tab');
  await screen.findByText(/Notifications are turned off/);
  await school.report(school.admin, { title: 'Burst pipe', priority: 'urgent' });
  await tap(/Burst pipe/);
  await screen.findByRole('heading', { name: 'Burst pipe' });
  expect(phone.tray).toEqual([]);
});
