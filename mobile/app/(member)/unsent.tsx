export { UnsentScreen as default } from '@/components/unsent/UnsentScreen';
