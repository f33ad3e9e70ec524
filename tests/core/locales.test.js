import en from '../../includes/locales/English';
import ko from '../../includes/locales/Korean';

const placeholdersByKey = strings =>
  Object.entries(strings).flatMap(([group, texts]) =>
    Object.entries(texts).map(([key, text]) => [
      `${group}.${key}`,
      ((text.other ?? text).match(/%{\w+}/g) ?? []).sort()
    ])
  );

test('Korean and English have the same strings, with the same placeholders', () => {
  expect(placeholdersByKey(ko)).toEqual(placeholdersByKey(en));
});
