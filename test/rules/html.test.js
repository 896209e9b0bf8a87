import assert from 'node:assert/strict';
import { test } from 'node:test';
import { html } from '../../rules/html.js';

test("a user's text stays text, in an element and in an attribute", () => {
  const name = `<b>"A" & 'B'`;
  const escaped = '&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;';
  assert.equal(String(html`<p title="${name}">${name}</p>`), `<p title="${escaped}">${escaped}</p>`);
});

test('nested templates and lists are escaped once, and only zero of the empty values shows', () => {
  const parts = [html`<i>${'<'}</i>`, html`<br />`, null, undefined, false, 0];
  assert.equal(String(html`${parts}`), '<i>&lt;</i><br />0');
});
