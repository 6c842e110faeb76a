import '@/theme/global.css';

export { AppRoot as default } from '@/components/shell/AppRoot';
