export { StudioScreen as default } from '@/features/studio/home/StudioScreen';
