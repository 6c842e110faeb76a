export { SitesScreen as default } from '@/components/sites/SitesScreen';
