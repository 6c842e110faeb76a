// An entry of their own, so that the app can draw its first screen before they are built.
export * from './records';
export * from './requests';
export * from './text';
