export { SomeoneElseScreen as default } from '@/features/team';
