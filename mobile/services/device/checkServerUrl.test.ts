import { expect, it } from 'vitest';
import { checkServerUrl } from './checkServerUrl';

it.each([
  ['https://cases.example.org', 'https://cases.example.org'],
  [' https://cases.example.org:8443/api/ ', 'https://cases.example.org:8443'],
  ['http://localhost:8080/', 'http://localhost:8080'],
  ['http://127.0.0.1', 'http://127.0.0.1'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('takes "%s" in a release', (address, origin) => {
  expect(checkServerUrl(address, true)).toBe(origin);
});

it.each([
  '',
  'cases.example.org',
  'http://cases.example.org',
  'http://localhost.example.org',
  'http://localhost@example.org',
  'https://example.org/cases',
])('refuses "%s" in a release', (address) => {
  expect(() => checkServerUrl(address, true)).toThrow('API_URL');
});

it('takes plain HTTP in development', () => {
  expect(checkServerUrl('http://laptop.test:8080', false)).toBe('http://laptop.test:8080');
});
