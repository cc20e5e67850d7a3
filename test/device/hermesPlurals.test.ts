import { createI18n } from '@/locales/i18n';

it('chooses plural forms without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = createI18n('sv');

  expect([0, 1, 2].map((count) => t('common.speciesCount', { count }))).toEqual(['0 arter', '1 art', '2 arter']);
});
