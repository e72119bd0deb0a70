import { Authenticator } from './Authenticator.ts';
import { once } from './buyer.ts';
import { qrImage } from './qrImage.ts';

/** An account with a row in every user table. */
export async function seasonedBuyer(server) {
  const passkey = new Authenticator(server.url);
  const buyer = await server.signIn({ proof: await passkey.register(server.api) });
  await buyer.buyThirtyCredits();
  const { ad, report } = await buyer.analyse({ note: 'Budget 300 € 🙂 "ferme" \\' });
  const image = await buyer.upload(await qrImage('facture'));
  await buyer.api.setTicks({ adId: ad.id, ticks: [{ key: report.checklist[0].key, checked: true }] });
  await buyer.api.addEntry({ adId: ad.id, ...once(), text: "L'écran est fissuré.", imageIds: [image.id] });
  await buyer.reassess(ad.id);
  return {
    ...buyer,
    adId: ad.id,
    image,
    async signInAt({ url, api, signIn }) {
      passkey.origin = url;
      return signIn({ proof: await passkey.assert(api) });
    },
  };
}

/** Every row and image that belongs to users. Tables come from the catalogue, so that one added later is compared too. */
export async function savedData(server) {
  const { database, gateways } = server.backend;
  const tables = await server.query`select tablename as name from pg_tables
    where schemaname = 'public' and tablename not in ('server_state', 'rate_counters', 'challenges')`;
  const data = {};
  await database.asSystem(async tx => {
    await tx.execute(`set local time zone 'UTC'`);
    for (const { name } of tables) {
      data[name] = (await tx.execute(`select to_jsonb(${name})::text as json from ${name}`)).rows.map(row => row.json).sort();
    }
  });
  return { ...data, images: await Promise.all(data.media_files.map(row => gateways.media.get(JSON.parse(row).storage_key))) };
}
