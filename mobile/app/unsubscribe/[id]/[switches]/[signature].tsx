export { UnsubscribeScreen as default } from '@/features/notices';
