export { CrashPage as ErrorBoundary } from '@/components/shell/CrashPage';
export { MemberStack as default } from '@/components/shell/MemberStack';

export const unstable_settings = { anchor: '(tabs)' };
