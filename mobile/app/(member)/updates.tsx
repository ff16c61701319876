export { UpdatesScreen as default } from '@/features/notices';
