// The operator's report.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR } from '@dealer-car-buying/rules/durations';
import { STAGE_LABELS } from '@dealer-car-buying/rules/report';
import { describeOnBothDatabases } from '../support/databases.js';

const PHONE = '+61491579999';

const reportOf = ({ staff }, from, to = from) => staff.get(`/staff/report?from=${from}&to=${to}`);
const stagesOf = (report) => Object.keys(STAGE_LABELS).map((stage) => report[stage]);

describeOnBothDatabases('the report', ({ start }) => {
  it('counts each stage on its day, and is the same after an erasure', async () => {
    const market = await start();
    const { staff, clock } = market;
    const first = await market.addDealer({ bodyTypes: ['Sedan', 'Ute'] });
    const second = await market.addDealer();
    const closed = await market.addDealer();
    await staff.put(`/staff/dealerships/${closed.dealership.id}/status`, { status: 'closed' });
    await market.text(PHONE, 'Rego ZEB123');
    await market.text('+61491579998', 'Rego YAK456');
    clock.advance(3 * HOUR);
    const sold = await market.publish({ registration: 'ZEB123', seller: { phone: PHONE } });
    await market.publish({ state: 'WA', bodyType: 'Van' });
    await market.addDraft();
    await market.quote(first, sold, 18_000);
    await market.quote(first, sold, 19_000);
    await market.quote(second, sold, 17_000);
    clock.advance(DAY);
    const { deal } = await market.accept(sold, 1);
    await first.post(`/deals/${deal.id}/complete`);

    assert.deepEqual(stagesOf(await reportOf(market, '2027-03-01')), [2, 3, 2, 1, 0, 0]);
    assert.deepEqual(stagesOf(await reportOf(market, '2/3/2027')), [0, 0, 0, 0, 1, 1]);
    const report = await staff.get('/staff/report');
    const { from, to, medianMsToPublish, quotesPerCar, acceptedValue } = report;
    assert.deepEqual(
      [from, to, medianMsToPublish, quotesPerCar, acceptedValue],
      ['2027-02-01', '2027-03-02', 1.5 * HOUR, 1, 19_000],
    );
    const inUse = (rows) => rows.filter(({ cars, dealerships }) => cars + dealerships > 0);
    assert.deepEqual(inUse(report.byState), [
      { state: 'VIC', cars: 1, quoted: 1, dealerships: 2 },
      { state: 'WA', cars: 1, quoted: 0, dealerships: 0 },
    ]);
    assert.deepEqual(inUse(report.byStateAndBodyType), [
      { state: 'VIC', bodyType: 'Sedan', cars: 1, quoted: 1, dealerships: 2 },
      { state: 'VIC', bodyType: 'Ute', cars: 0, quoted: 0, dealerships: 1 },
      { state: 'WA', bodyType: 'Van', cars: 1, quoted: 0, dealerships: 0 },
    ]);

    await staff.post('/staff/sellers/erase', { phone: PHONE });
    assert.deepEqual(await staff.get('/staff/report'), report);
  });

  it("ends a day at Sydney's midnight, counts a long range once, and refuses a bad one", async () => {
    const market = await start();
    market.clock.set('2027-03-01T12:59:59.999Z');
    await market.addDraft({ photoCount: 0 });
    market.clock.advance(1);
    await market.addDraft({ photoCount: 0 });
    for (const day of ['2027-03-01', '2027-03-02']) {
      assert.equal((await reportOf(market, day)).drafted, 1);
    }
    const { drafted, medianMsToPublish } = await reportOf(market, '2000-01-01', '2099-12-31');
    assert.deepEqual([drafted, medianMsToPublish], [2, null]);
    for (const query of ['from=2027-03-02&to=2027-03-01', 'from=2027-02-30', 'to=soon']) {
      await market.staff.refused('invalid', 'get', `/staff/report?${query}`);
    }
  });
});
