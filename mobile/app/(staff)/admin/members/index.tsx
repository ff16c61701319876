export { MembersScreen as default } from '@/features/admin';
