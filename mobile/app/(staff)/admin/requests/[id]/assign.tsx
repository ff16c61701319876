export { AssignContactScreen as default } from '@/features/team';
