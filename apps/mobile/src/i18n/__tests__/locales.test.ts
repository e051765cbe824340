import { resources } from '../i18n';

/** Maps each key, without its plural suffix, to the placeholders of its general form. */
function listPlaceholdersByKey(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) => {
    if (typeof value !== 'string') return listPlaceholdersByKey(value, `${prefix}${name}.`);
    if (name.endsWith('_one')) return [];
    const placeholders = [...new Set(value.match(/(?<={{)\w+/g))].sort();
    return [`${prefix}${name.replace(/_other$/, '')}(${placeholders})`];
  });
}

test.each(Object.keys(resources.en))('%s has the same keys and placeholders in both languages', (namespace) => {
  expect(listPlaceholdersByKey(resources.ja[namespace]).sort()).toEqual(
    listPlaceholdersByKey(resources.en[namespace]).sort(),
  );
});
