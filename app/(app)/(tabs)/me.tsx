export { MyPageScreen as default } from '@/features/profile/MyPageScreen';
