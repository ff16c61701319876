export { RequestFileScreen as default } from '@/features/team';
