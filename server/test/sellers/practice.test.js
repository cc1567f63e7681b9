// Staff play a seller, who is given a phone of their own and pictures of a car.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { samplePhone } from '../../src/utils/samplePhones.js';
import { describeOnBothDatabases } from '../support/databases.js';

describeOnBothDatabases('practice sellers', ({ start }) => {
  it('get a number that has no thread, also once the reserved ones are taken', async () => {
    const market = await start();
    const taken = Array.from({ length: 31 }, (_, index) => samplePhone(index));
    for (const phone of taken) await market.text(phone, 'ABC123');
    const begin = () => market.staff.post('/staff/practice-texts', { body: 'XYZ789' });
    const phones = [(await begin()).phone, (await begin()).phone];
    assert.equal(new Set([...taken, ...phones]).size, 33);
    assert.deepEqual(phones, ['+61491570008', '+61491570009']);
  });

  it('can send enough sample pictures to publish with', async () => {
    const { staff } = await start();
    const { phone, pictures } = await staff.post('/staff/practice-texts', {
      body: 'ABC123',
      withPictures: true,
    });
    const draft = await staff.post(`/staff/threads/${encodeURIComponent(phone)}/draft`);
    const { photos } = await staff.post(`/staff/listings/${draft.id}/pictures`);
    assert.deepEqual([pictures.length, photos.length], [4, 4]);
  });
});
