export { DiagnosticsScreen as default } from '@/components/settings/diagnostics-screen';
