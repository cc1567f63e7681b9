// Stores a small database of this release, with sample data, for later releases to migrate in tests.
// Run it once for each release that changes the schema: node scripts/storeRelease.js
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { VERSION } from '../server/src/config/version.js';
import { sqliteFileIn } from '../server/src/db/connect.js';
import { startTestServer } from '../server/test/support/testServer.js';
import { ROOT } from './programs.js';

const market = await startTestServer();
const dealer = await market.addDealer({ ownerEmail: 'stored@example.com' });
const rival = await market.addDealer();
await market.addManager(dealer);
await market.addDraft();
const [won, open] = [await market.publish(), await market.publish()];

await market.text(won.seller.phone, 'Is it listed yet?');
await market.quote(dealer, won, 18_000);
await market.quote(rival, won, 18_500);
await market.quote(dealer, won, 19_000);
await market.quote(dealer, open, 15_000);
await market.runJobs();
await market.accept(won, 1);
await market.staff.put(`/staff/dealerships/${rival.dealership.id}/status`, { status: 'closed' });
await market.runJobs();
await market.pause();

const file = path.join(ROOT, `server/test/operations/releases/${VERSION}.sqlite.gz`);
await mkdir(path.dirname(file), { recursive: true });
await writeFile(file, gzipSync(await readFile(sqliteFileIn(market.dataDir))));
await market.stop();
console.log(`Wrote ${file}`);
