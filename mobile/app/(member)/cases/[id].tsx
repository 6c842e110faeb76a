export { CaseScreen as default } from '@/components/caseDetail/CaseScreen';
