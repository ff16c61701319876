export { SavedNoteScreen as default } from '@/features/matches';
