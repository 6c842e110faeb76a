// Compiles the app's classes as Metro does for a phone, so that the screens render with them.
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';

export function loadStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', 'theme/global.css'],
    {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: ['ignore', 'pipe', 'ignore'],
    },
  );
  StyleSheet.registerCompiled(
    cssToReactNativeRuntime(css.toString(), { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }),
  );
}
