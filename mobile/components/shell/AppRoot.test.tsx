import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as ReactNative from 'react-native';
import { launch, tap } from '@/test/screens/app';

test.each([
  ['light', '#6B7280'],
  ['dark', '#9CA3AF'],
])('the tokens reach native views in the %s theme', async (scheme, secondaryText) => {
  jest.spyOn(ReactNative, 'useColorScheme').mockReturnValue(scheme);
  launch();
  expect(await screen.findByText(/See it fixed/)).toHaveStyle({
    color: secondaryText,
    fontFamily: 'Inter_400Regular',
    fontSize: 16,
    lineHeight: 22,
  });
  expect(screen.getByRole('button', { name: 'Send code' })).toHaveStyle({
    backgroundColor: '#2563EB',
    minHeight: 56,
    borderRadius: 12,
  });
});

test("storage that can't be opened is named, and Retry starts the app", async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('unable to open database file'));
  launch();
  await screen.findByText("This device's storage can't be opened");
  await tap('Retry');
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
