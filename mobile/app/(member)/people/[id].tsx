export { MemberScreen as default } from '@/components/people/MemberScreen';
