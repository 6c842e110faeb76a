import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { foundSchool } from '../../../e2e/support/school';
import { launch, signIn, tap, type, world } from '@/test/screens/app';
import { phone } from '@/test/screens/nativeModules';

const openTab = async (name) => fireEvent.press(await screen.findByLabelText(name));

test('an administrator adds locations, invites someone and sees the plan', async () => {
  const school = await foundSchool(world.server, { rooms: [] });
  launch();
  await signIn(school.admin);

  await openTab('Sites');
  await tap(/Main campus/);
  await tap('Add many');
  await type('Rows from a spreadsheet', 'Gym, Hall\nGym, Showers');
  await tap('Add 3 locations');
  await tap('Add inside Hall');
  await type('Name', 'Stage');
  await tap('Add');
  expect(await screen.findByText('4 locations')).toBeOnTheScreen();
  await tap('Back');

  await openTab('People');
  await tap('Invite');
  await type('E-mail', school.addressOf('teacher'));
  await tap('Send invite');
  expect(await screen.findByText('Invites (1)')).toBeOnTheScreen();

  await openTab('Plan');
  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});

test('with notifications denied, Profile shows a hint and still saves its switches', async () => {
  phone.notifications = { granted: false, canAskAgain: false };
  const teacher = await (await foundSchool(world.server)).add('reporter', 'teacher');
  launch();
  await signIn(teacher);
  await openTab('Profile');
  expect(await screen.findByText('Notifications are turned off for this app.')).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Comments'), 'valueChange', false);
  await waitFor(async () =>
    expect((await teacher.call('GET', '/me')).member.notifications.comments).toBe(false),
  );
});
