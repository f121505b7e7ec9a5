import { PACKAGE_WORD, PIECE_WORD } from '../figures/piece-fields';

const TOTAL_WORD =
  '(?:totals?|totale[sn]?|totaal|totaux|sum|summe|gesamt\\w*|suma|summa|razem|toplam|итого|всего|合计|总计|合計|Σ)';
const SURE_WORD = '(?:(?:grand|sub|page|sous)[ -]?totals?|zwischensumme|小计)';
const OF_WHAT =
  '(?:(?:of|for|all|shipment|shipping|cargo|consignment|order|list|job|project|gross|net|weight|wt|volume|qty|quantity|pieces|pcs|packages|pkgs|general)\\b|[:(\\d])';

/** "Total", "Total shipment" and "Subtotal area A", but not "Total flow meter". */
export const TOTAL_LABEL = new RegExp(
  `^(?:${SURE_WORD}(?![a-z])|${TOTAL_WORD}\\s*(?:\\W*$|${OF_WHAT}))`,
  'i',
);
export const WITH_TOTAL = new RegExp(`(?:^|[\\s(/])(?:${SURE_WORD}|${TOTAL_WORD})(?![a-z])`, 'i');
export const STATISTIC_LABEL = /^(?:max|maximum|average)\s*[:.]?$/i;
/** "3 pieces", "2 cases". */
export const COUNT_LABEL = new RegExp(`(?:^|[\\s:(])(\\d+) ?(?:${PIECE_WORD}|${PACKAGE_WORD})(?![a-z])`, 'i');
export const WHOLE_LIST_LABEL =
  /^(?:(?:gross|net|shipping|shipment|cargo|overall|combined|all|weight|wt|(?:number|no\.?) of|pieces|packages)\W*)+$/i;
export const NOTE_LABEL = /:$|^(\*|notes?\b|remarks?\b|n\.b\.|[-=_:`~#]{3})/i;
/** Words that stand alone on a row without naming a piece. */
export const HEADING_OR_SENTENCE =
  /^(?:page|section|area|phase|lot|group|zone|shipment|truck|load|container|end|continued|cont'd|all|see|please|hi|hello|dear|thanks?|regards|best|signed|prepared|checked|approved)\b|signature|^(?:date|driver|carrier|shipper|consignee)$|[:,!?]$|:\s|\b(?:is|are|may|must|shall|will)\b|^(?:\S+ ){7}|\b(?:dim(?:ension)?s|sizes|weights)\b/i;
