export { RolesScreen as default } from '@/features/studio/roles/RolesScreen';
