// Runs the API and Expo, both reloading on a change.
import concurrently from 'concurrently';
import { EXPO_ENV } from './expo';

const { PORT = '8080', EXPO_PORT = '8081' } = process.env;
const appUrl = `http://localhost:${EXPO_PORT}`;

console.log(`The app will be at ${appUrl}. Sign-in codes are printed here.`);
const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'tsx watch --clear-screen=false server/src/cli.ts start',
      env: { PORT, DEV_ORIGIN: appUrl },
    },
    {
      name: 'app',
      command: `expo start --port ${EXPO_PORT}`,
      cwd: 'mobile',
      env: { ...EXPO_ENV, API_URL: `http://127.0.0.1:${PORT}` },
    },
  ],
  { raw: true, killOthersOn: ['failure', 'success'] },
);
await result.catch(() => (process.exitCode = 1));
