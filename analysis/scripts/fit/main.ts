import { fitGoods } from './goods/fitGoods.ts';
import { loadListings } from './listings.ts';
import { fitVehicles } from './vehicles/fitVehicles.ts';

const [folder] = process.argv.slice(2);
const listings = folder ? loadListings(folder) : [];

if (listings.length === 0) {
  process.stderr.write('Usage: npm run fit -- DIR, where DIR holds listings as *.jsonl.gz (see docs/pricing.md)\n');
  process.exit(2);
}

// A folder with no rows of one side leaves that side's calibration as it is.
const goods = listings.some(({ category }) => category !== 'vehicles') ? fitGoods(listings) : [];
const vehicles = listings.some(({ category }) => category === 'vehicles') ? fitVehicles(listings) : [];
process.stdout.write(`${[...goods, ...vehicles].join('\n')}\n`);
