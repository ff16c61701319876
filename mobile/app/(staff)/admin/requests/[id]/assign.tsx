export { AssignContactScreen as default } from '@/features/admin';
