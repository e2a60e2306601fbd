import {expect, test} from 'vitest';
import {unescapeXml} from './unescapeXml';

test('each entity is decoded exactly once', () => {
  expect(unescapeXml('Zoë&#39;s &quot;5k&quot; &lt;b&gt; &amp;amp;')).toBe(
    `Zoë's "5k" <b> &amp;`,
  );
});
