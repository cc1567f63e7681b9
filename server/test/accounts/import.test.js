// Importing dealerships from a spreadsheet. All of its rows are sample data.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { STATE_CODES } from '@dealer-car-buying/rules/states';
import { readDealershipFile } from '../../src/services/dealerships/readDealershipFile.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { codeIn, startWithMail } from '../support/mailServer.js';
import { times } from './support.js';

const HEADINGS = 'name,licence,phone,owner name,owner email,states,body types,makes';
const BAYSIDE = 'Zoë’s Cars,LMCT 1,0491 570 006,Zoë,zoe@example.com,"VIC, NSW",Sedan,"VW, Merc"';
const COUNTRY = 'Country Utes,MD 2,,,utes@example.com,All,Ute; Cab/Chassis,';
const FILE = [HEADINGS, BAYSIDE, COUNTRY].join('\n');

const send = (admin, text, query = '') =>
  admin.post(`/staff/dealerships/import${query}`, new Blob([text], { type: 'text/csv' }));
const listed = async ({ staff }) => (await staff.get('/staff/dealerships')).items;
const read = (file) => readDealershipFile(Buffer.from(file));
const valuesIn = async (file) => (await read(file)).map(({ values, problem }) => problem || values);

it('reads a file alike however a spreadsheet saved it', async () => {
  const separatedBy = (delimiter) =>
    FILE.replace('Ute; Cab/Chassis', '"$&"').replace(/,(?! )/g, delimiter);
  const files = {
    'Windows, with a mark': `\uFEFF${FILE.replaceAll('\n', '\r\n')}\r\n`,
    'old Mac': FILE.replaceAll('\n', '\r'),
    semicolons: `sep=;\n${separatedBy(';')}`,
    'Unicode text': Buffer.from(`\uFEFF${separatedBy('\t')}`, 'utf16le'),
    'Unicode, big end first': Buffer.from(`\uFEFF${FILE}`, 'utf16le').swap16(),
    'a title and empty rows': `Dealers, March,,\n,,,\n\n${FILE}\n,,,,,,,\n`,
    'other headings': FILE.replace('name,licence,phone', ' Dealership ,License No.,PHONE (main)'),
    'a column of notes': FILE.replace(/^/gm, 'note,'),
    'a phone kept as text': FILE.replace('0491 570 006', '"=""0491 570 006"""'),
    'a phone that lost its 0': FILE.replace('0491', '491'),
  };
  for (const [name, file] of Object.entries(files)) {
    assert.deepEqual(await valuesIn(file), await valuesIn(FILE), name);
  }
  const accented = FILE.replace('’', "'");
  assert.deepEqual(await valuesIn(Buffer.from(accented, 'latin1')), await valuesIn(accented));
});

it('names the cause of what cannot be read', async () => {
  await assert.rejects(read(''), /No row has the headings/);
  await assert.rejects(read(FILE.replace('licence', 'ABN')), /No column is headed licence/);
  await assert.rejects(read(FILE.replace('phone', 'email')), /Two columns hold "owner email"/);
  await assert.rejects(read(`${FILE}\n"Open,1`), /Line 4 opens a quote/);
  await assert.rejects(read(FILE + `\n${COUNTRY}`.repeat(4999)), /at most 5,000/);
  const ofTwoEncodings = Buffer.concat([Buffer.from(FILE), Buffer.from('é', 'latin1')]);
  assert.match((await valuesIn(ofTwoEncodings))[0], /CSV UTF-8/);
  assert.match((await valuesIn(FILE.replace('"VW, Merc"', 'VW, Merc')))[0], /more cells/);
  assert.match((await valuesIn(FILE.replace('MD 2', '1.23457E+11')))[1], /rounded the licence/);
});

describeOnBothDatabases('importing dealerships', ({ start }) => {
  it('previews each bad or duplicate row, then saves the others, once', async () => {
    const market = await start();
    const existing = await market.addDealer({ name: 'Old Motors', licenceNumber: 'LMCT 9' });
    const car = await market.publish({ make: 'VW' });
    const rows = [
      ['Again,lmct-1,,,again@example.com,VIC,Ute,', /^Duplicate: line 2/],
      ['Old,lmct9,,,old@example.com,VIC,Ute,', /^Duplicate: Old Motors/],
      ['Twin,MD 3,,,ZOE@example.com,VIC,Ute,', /^Line 2 has the same owner/],
      [`Taken,MD 4,,,${existing.email},VIC,Ute,`, /already has an account/],
      ['Bad,MD 5,reception,,nobody,VIX,,', /area code.+email.+"VIX" is not a state.+body type/],
    ];
    const file = [FILE, ...rows.map(([row]) => row)].join('\n');
    const preview = await send(market.staff, file, '?preview=true');
    assert.deepEqual(preview.rows.slice(0, 2), [
      { line: 2, name: 'Zoë’s Cars', problem: null },
      { line: 3, name: 'Country Utes', problem: null },
    ]);
    rows.forEach(([, problem], index) => assert.match(preview.rows[index + 2].problem, problem));
    assert.deepEqual([preview.created, (await listed(market)).length], [0, 1]);

    const saved = await send(market.staff, file);
    assert.deepEqual([saved.rows, saved.created], [preview.rows, 2]);
    assert.equal(saved.rows.filter(({ isDuplicate }) => isDuplicate).length, 2);
    const [country, , zoe] = await listed(market);
    assert.deepEqual([country.states, country.bodyTypes], [STATE_CODES, ['Ute', 'Cab Chassis']]);
    assert.deepEqual(zoe.makes, ['Volkswagen', 'Mercedes-Benz']);
    const owner = await market.activate(codeIn(saved.links[0].inviteLink));
    assert.equal((await owner.get('/listings?tab=new')).items[0].id, car.id);

    await market.staff.put(`/staff/dealerships/${country.id}/status`, { status: 'closed' });
    assert.equal((await send(market.staff, file)).created, 0);
    assert.equal((await listed(market)).length, 3);
  });

  it('mails each owner once when the same file is imported twice at once', async (test) => {
    const market = await startWithMail(test, start);
    const rows = Array.from({ length: 25 }, (_, at) => `S${at},${at},,,${at}@example.com,WA,Van,`);
    const replies = await times(2, () => send(market.staff, [HEADINGS, ...rows].join('\n')));
    assert.equal(replies[0].created + replies[1].created, 25);
    assert.deepEqual(
      replies.flatMap(({ links }) => links),
      [],
    );
    assert.equal((await market.mailAfter()).length, 25);
  });
});
