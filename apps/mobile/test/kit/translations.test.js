import { i18n } from '@/i18n';
import { resources } from '@/i18n/resources';
import { usePreferences } from '@/stores/preferences.store';

const entries = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => entries(child, [...path, key]));

const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const shape = (namespace) =>
  Object.fromEntries(entries(namespace).map(([key, text]) => [key, placeholders(text)]));

test.each(Object.keys(resources.en))('%s has the same keys and placeholders in Italian', (name) => {
  expect(shape(resources.it[name])).toEqual(shape(resources.en[name]));
});

test('no text is empty', () => {
  expect(entries(resources).filter(([, text]) => !text.trim())).toEqual([]);
});

test('follows the chosen language, then the phone again', () => {
  usePreferences.setState({ language: 'it' });
  expect(i18n.t('save')).toBe('Salva');
  usePreferences.setState({ language: 'system' });
  expect(i18n.t('save')).toBe('Save');
});

test('a name that looks like markup or a placeholder stays text', () => {
  const label = "Ann's <R&D> $t(save) {{x}}";
  expect(i18n.t('chart.score', { label, score: 80 })).toBe(`${label}: 80 out of 100`);
});
