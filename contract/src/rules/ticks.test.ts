import fc from 'fast-check';
import { carryTicks } from './ticks.ts';

const AT = '2027-01-06T10:00:00.000Z';
const line = (key, text = key, conflict = null) => ({ key, text, conflict, group: 'before_paying' });
const ticked = given => ({ ...given, checked: true, checkedAt: AT, reopened: false });

it('carries a tick by text, or by key when the text changed', () => {
  const carried = carryTicks(
    [line('renamed', 'Same'), line('b', 'Traduit'), line('c')],
    [ticked(line('a', 'Same')), ticked(line('b', 'Translated'))]
  );
  expect(carried.map(item => item.checkedAt)).toEqual([AT, AT, null]);
});

it('reopens a contradicted tick once, and keeps it when ticked again', () => {
  const contradicted = line('a', 'a', 'why');
  expect(carryTicks([contradicted], [ticked(line('a'))])).toMatchObject([{ checked: false, reopened: true }]);
  expect(carryTicks([contradicted], [ticked(contradicted)])).toMatchObject([{ checked: true, reopened: false }]);
});

it('neither invents nor loses a tick', () => {
  const keys = fc.subarray([...'abcdef']);
  const property = fc.property(keys, keys, (now, before) => {
    const carried = carryTicks(
      now.map(key => line(key)),
      before.map(key => ticked(line(key)))
    );
    expect(carried.filter(item => item.checked).map(item => item.key)).toEqual(now.filter(key => before.includes(key)));
  });
  fc.assert(property, { seed: 12 });
});
