import { E_MAIL_LISTS } from './e-mails';
import { UNFINISHED_LISTS } from './unfinished';
import { LANGUAGE_LISTS } from './languages';
import { QUANTITY_LISTS } from './quantities';
import { ROW_LISTS } from './rows';
import { SIZE_LISTS } from './sizes';
import { STACKING_LISTS } from './stacking';
import { TEXT_LISTS } from './text';
import { UNIT_LISTS } from './units';
import { WEIGHT_LISTS } from './weights';

export const SAMPLE_LISTS = [
  ...E_MAIL_LISTS,
  ...LANGUAGE_LISTS,
  ...QUANTITY_LISTS,
  ...ROW_LISTS,
  ...SIZE_LISTS,
  ...STACKING_LISTS,
  ...TEXT_LISTS,
  ...UNFINISHED_LISTS,
  ...UNIT_LISTS,
  ...WEIGHT_LISTS,
];
