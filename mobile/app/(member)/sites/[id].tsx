export { SiteScreen as default } from '@/components/sites/SiteScreen';
