export { MissingPage as default } from '@/components/shell/MissingPage';
