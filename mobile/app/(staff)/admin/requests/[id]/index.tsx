export { RequestFileScreen as default } from '@/features/admin';
