export {
  SignedInLayout as default,
  signedInSettings as unstable_settings,
} from '@/navigation/SignedInLayout';
