export { LoadBackupScreen as default } from '@/components/backup/load-backup-screen';
