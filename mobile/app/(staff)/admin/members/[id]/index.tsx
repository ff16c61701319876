export { MemberScreen as default } from '@/features/admin';
