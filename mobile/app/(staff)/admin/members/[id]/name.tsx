export { MemberNameScreen as default } from '@/features/admin';
