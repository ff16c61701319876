export { PropertyScreen as default } from '@/features/matches';
