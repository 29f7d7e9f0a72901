export { SaveBackupScreen as default } from '@/components/backup/save-backup-screen';
