import { buildTermsHtml } from '../../utils/termsHtml';

it('keeps markup in a title as text', () => {
  expect(buildTermsHtml('<b>Flat</b>', [])).toContain('<p>&#60;b&#62;Flat&#60;/b&#62;</p>');
});

it('keeps markup in a clause as text', () => {
  const html = buildTermsHtml('Flat', [{ title: 'House rules', text: 'Pets <5 kg & quiet' }]);

  expect(html).toContain('<h2>1. House rules</h2><p>Pets &#60;5 kg &#38; quiet</p>');
});
