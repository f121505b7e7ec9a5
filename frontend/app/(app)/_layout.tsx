export { SignedInNavigator as default } from '@/shell/navigators';
