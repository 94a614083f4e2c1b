export { AuthLayout as default } from '@/features/auth/screens/AuthLayout';
