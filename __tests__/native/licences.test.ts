import licences from '../../assets/licences.json';
import { dependencies } from '../../package.json';

it('lists every dependency, both fonts and the JavaScript engine', () => {
  expect(licences.map(entry => entry.name)).toEqual(
    expect.arrayContaining([
      ...Object.keys(dependencies),
      'Hermes',
      'Inter',
      'JetBrains Mono',
    ]),
  );
});

it('gives every entry a licence name and a text', () => {
  expect(licences.filter(entry => !entry.licence || !entry.text)).toEqual([]);
});
