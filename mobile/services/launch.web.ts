import './idleTimeout';

// Not from the script's top frame: with a debugger attached, the first Error made under that
// frame has V8 parse the whole bundle again, and every profile of the start would be wrong.
// eslint-disable-next-line @typescript-eslint/no-require-imports
queueMicrotask(() => require('expo-router/entry'));
