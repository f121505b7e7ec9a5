import { type Side, SIDES } from '../figures/piece-fields';
import { type Heading, sidesIn } from '../header/heading';

const INITIALS = /(?:^|[^a-zа-я])([a-zа-я]) ?[x×*х] ?([a-zа-я]) ?[x×*х] ?([a-zа-я])(?![a-zа-я])/;
/** Height, hauteur, Höhe; высота; výška; altura and alto, which follows ancho. */
const HEIGHT_INITIALS = ['h', 'в', 'v', 'a'];

/** Initials differ by language, but only the height's place matters, since a piece may be turned. */
function orderByInitials(text: string): Side[] | null {
  const initials = INITIALS.exec(text.toLowerCase())?.slice(1) ?? [];
  const height = HEIGHT_INITIALS.find((initial) => initials.includes(initial));
  if (!height) return null;
  const order: Side[] = ['length', 'width'];
  order.splice(initials.lastIndexOf(height), 0, 'height');
  return order;
}

/** The order of the sides in words such as "W x H x D"; depth is whichever side is not named. */
export function sizeOrderIn(heading: Heading | undefined): Side[] | null {
  if (!heading) return null;
  const named = sidesIn(heading);
  const missing = SIDES.filter((side) => !named.includes(side));
  if (named.length === 2 && heading.words.includes('t')) named.push('depth');
  return named.length === SIDES.length
    ? named.map((side) => (side === 'depth' ? missing[0] : side))
    : orderByInitials(heading.text);
}
