import { meterName, profileAmong, PROFILES } from './profiles';

test.each(['Bosch GLM50C x1234', 'Bosch PLR30C x0001', 'AD 50C x9115', 'UD 50C x6225', 'DISTO D2G 773032'])(
  '%s is listed by its name alone',
  (name) => expect(meterName(name, [])).toBe(name),
);

test('a meter with no name is listed by its service', () => {
  expect(meterName(null, ['02A6C0D0-0451-4000-B000-FB3210111989'])).toBe('Bosch laser');
  expect(meterName(' ', ['3ab10100-f831-4395-b29d-570977d5bf94'])).toBe('Leica laser');
});

test('other devices are not listed, Bosch’s own included', () => {
  expect(meterName('Distortion pedal', [])).toBeUndefined();
  expect(meterName('Bosch GSR 18V', ['0000fde8-0000-1000-8000-00805f9b34fb'])).toBeUndefined();
  expect(meterName(null, [])).toBeUndefined();
});

test('a DISTO with both characteristics is read on the older one', () => {
  const { leica0101, leica010d } = PROFILES;
  expect(profileAmong([leica010d.characteristic, leica0101.characteristic])).toBe(leica0101);
});
