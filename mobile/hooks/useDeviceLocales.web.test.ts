import { afterEach, expect, test, vi } from 'vitest';
import { useDeviceLocales as readLocales } from './useDeviceLocales.web';

afterEach(() => vi.unstubAllGlobals());

test.each([
  ['sv', 'sv', null],
  ['en-GB', 'en', 'GB'],
  ['es-419', 'es', '419'],
  ['zh-Hans-CN', 'zh', 'CN'],
  ['sr-Latn', 'sr', null],
  ['en-US@posix', 'en', 'US'],
])("a browser's %s is language %s in region %s", (tag, languageCode, regionCode) => {
  vi.stubGlobal('navigator', { languages: [tag] });
  expect(readLocales()).toEqual([{ languageCode, regionCode }]);
});
