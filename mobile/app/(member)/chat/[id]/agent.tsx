export { HandoverScreen as default } from '@/features/team';
