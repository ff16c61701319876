export { CallOffScreen as default } from '@/features/move';
