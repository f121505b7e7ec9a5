export { PAGE_MARGIN_PT } from './paper-style';
