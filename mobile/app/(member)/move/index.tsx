export { MyMoveScreen as default } from '@/features/move';
