export { MemberPhotoScreen as default } from '@/features/admin';
