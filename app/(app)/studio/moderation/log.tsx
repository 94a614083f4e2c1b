export { AuditLogScreen as default } from '@/features/studio/moderation/log/AuditLogScreen';
