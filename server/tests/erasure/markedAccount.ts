import { randomBytes } from 'node:crypto';
import { adPage } from '../support/marketplaceStandIn.ts';
import { qrImage } from '../support/qrImage.ts';

export const newMarker = () => `zq${randomBytes(6).toString('hex')}`;

const markedImage = async (buyer, marker) => buyer.upload(await qrImage(`https://paiement.example/${marker}`));

/** An entry that later versions will quote, from its text and from its image. */
export async function addMarkedEntry(buyer, adId, marker) {
  const image = await markedImage(buyer, marker);
  const text = `Payez ici ${marker} : https://${marker}.example/payer\nEnvoyez un acompte ${marker} par coupon PCS. L'écran ${marker} est fissuré.`;
  const { entryId } = await buyer.api.addEntry({ adId, idempotencyKey: marker, text, imageIds: [image.id] });
  await buyer.reassess(adId);
  return { entryId, image };
}

/** An ad with the marker in its link, note, title, text, screenshot and entry. It takes two credits. */
export async function addMarkedAd(buyer, marker) {
  const screenshot = await markedImage(buyer, marker);
  const { ad } = await buyer.analyse({
    idempotencyKey: marker,
    url: `https://www.facebook.com/share/${marker}/`,
    note: `Budget 300 € ${marker}`,
    content: { title: `iPhone 13 ${marker}`, pastedText: `iPhone 13\n320 €\nRayure ${marker} au dos.`, imageIds: [screenshot.id] },
  });
  return { adId: ad.id, ...(await addMarkedEntry(buyer, ad.id, marker)) };
}

/** Gives the account a row in every user table, and the marker in every field that a user or a site can fill. */
export async function fillAccount(buyer, marker, site) {
  await buyer.api.createPurchase({ store: 'test', productId: 'credits_10', proof: `paid:${buyer.account.id}:${marker}` });
  const page = adPage({ subject: marker, body: marker, owner: { name: marker }, attributes: [{ key_label: marker, value: marker }] });
  await buyer.analyse({ url: site.publish(response => response.end(page)).url, content: undefined });
  return { ...(await addMarkedAd(buyer, marker)), unattached: await markedImage(buyer, marker) };
}
