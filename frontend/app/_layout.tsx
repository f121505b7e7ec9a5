export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';
export { RootNavigator as default } from '@/shell/navigators';
