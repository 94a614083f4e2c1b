export { RecoveryScreen as ErrorBoundary } from '@/navigation/RecoveryScreen';
export { RootLayout as default } from '@/navigation/RootLayout';
