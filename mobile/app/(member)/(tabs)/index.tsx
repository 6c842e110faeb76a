export { CasesScreen as default } from '@/components/cases/CasesScreen';
