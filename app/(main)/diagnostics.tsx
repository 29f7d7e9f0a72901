export { DiagnosticsScreen as default } from '@/components/storage/diagnostics-screen';
