export {
  SignedOutLayout as default,
  signedOutSettings as unstable_settings,
} from '@/navigation/SignedOutLayout';
