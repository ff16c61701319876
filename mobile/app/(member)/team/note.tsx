export { RequestNoteScreen as default } from '@/features/team';
