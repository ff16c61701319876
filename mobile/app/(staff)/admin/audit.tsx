export { AuditLogScreen as default } from '@/features/admin';
