import { i18n } from './instance';

test.each(['Lee Pty Ltd', 'Lee Pty Ltd.'])('a sentence that ends with "%s" has one full stop', (firm) => {
  expect(i18n.t('admin.requests.changedMeanwhile', { now: firm })).toMatch(/Lee Pty Ltd\.$/);
});
