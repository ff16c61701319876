export { PastConnectionsScreen as default } from '@/features/safety';
