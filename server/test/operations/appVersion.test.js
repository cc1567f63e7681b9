// An app that is too old is told to update, and nobody else is.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readSettings } from '../../src/config/settings.js';
import { VERSION } from '../../src/config/version.js';
import { isOlderThan } from '../../src/utils/versions.js';
import { startTestServer } from '../support/testServer.js';

it('refuses only a version before MIN_APP_VERSION, and still says where to update', async (test) => {
  const IOS_APP_URL = 'https://example.com/ios';
  const market = await startTestServer({ env: { MIN_APP_VERSION: VERSION, IOS_APP_URL } });
  test.after(market.stop);
  const getAs = (version, path = '/me') =>
    fetch(market.url + path, {
      headers: {
        authorization: `Bearer ${market.staff.token}`,
        ...(version && { 'app-version': version }),
      },
    });

  const refused = await getAs('0.9.0');
  assert.deepEqual([refused.status, (await refused.json()).code], [426, 'update_required']);
  assert.equal((await (await getAs('0.9.0', '/operator')).json()).iosAppUrl, IOS_APP_URL);
  for (const version of [undefined, VERSION, '99.0.0', 'nightly']) {
    assert.equal((await getAs(version)).status, 200, version);
  }
});

it('compares versions by number', () => {
  assert.ok(isOlderThan('1.9.0', '1.10.0'));
  assert.ok(!isOlderThan('2.0.0', '1.10.9'));
});

it("will not start with a minimum that would refuse the server's own web app", () => {
  assert.throws(() => readSettings({ MIN_APP_VERSION: '99.0.0' }), /MIN_APP_VERSION/);
});
