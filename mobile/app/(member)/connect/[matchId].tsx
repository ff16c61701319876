export { ConnectNoteScreen as default } from '@/features/matches';
