import { html } from '../../src/utils/html';

test('an interpolated value stays text', () => {
  expect(String(html`<p>${'<b>"A" & \'B\'</b>'}</p>`)).toBe(
    '<p>&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt;</p>',
  );
});

test('a nested template is not escaped twice', () => {
  expect(String(html`<p>${[html`<b>${'&'}</b>`]}</p>`)).toBe('<p><b>&amp;</b></p>');
});
