import {CITIES} from './cities';

it('lists the cities in the order of the Turkish alphabet', () => {
  expect([...CITIES].sort(new Intl.Collator('tr').compare)).toEqual(CITIES);
});
