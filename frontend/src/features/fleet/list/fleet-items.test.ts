import { BUILTIN_BARGES, STARTER_EQUIPMENT } from '@truckload/core/catalog';

import { groupsOn, itemsOf } from './fleet-items';

const groups = groupsOn('broker', STARTER_EQUIPMENT as never, [...BUILTIN_BARGES]);
const found = (search: string) =>
  itemsOf(groups, 'all', search, 'imperial').map(
    (item) => item.head?.title ?? item.row.name ?? item.row.description,
  );

test.each(['hopper 200x35', '200 x 35 Hopper', ' 200 × 35  hopper '])(
  '"%s" finds barges by kind and size',
  (search) => {
    expect(found(search)).toEqual([
      'McDonough Marine Service',
      'McDonough hopper 200×35×13',
      'Typical sizes',
      'Box hopper',
    ]);
  },
);

test('a search leaves out the groups that it empties', () => {
  expect(found('lowboy 19')).toEqual(['Broker trucks', 'Lowboy, 19 axles']);
});
