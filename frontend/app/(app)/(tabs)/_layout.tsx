export { SectionNavigator as default } from '@/shell/navigators';
