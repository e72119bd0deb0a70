import { LIMITS } from '../rules/limits.ts';
import { Buyer, expectRefusal, newKey, TRAP_TEXT, UNKNOWN_ID, type Subject } from './Buyer.ts';

export function entryRules(subject: Subject) {
  let buyer: Buyer;
  let adId: string;
  beforeEach(async () => {
    buyer = await Buyer.signIn(subject);
    ({ adId } = await buyer.analyse());
  });

  it('saves text and images in order, once and for free', async () => {
    const imageIds = [await buyer.upload(), await buyer.upload()].reverse();
    const request = { idempotencyKey: newKey(), text: 'Voici les photos.', imageIds };
    const { entryId } = await buyer.addEntry(adId, request);
    const entry = { id: entryId, text: request.text, images: imageIds.map(id => ({ id })), usedInReportVersion: null };
    expect(await buyer.addEntry(adId, request)).toMatchObject({ entryId, credits: 2, warnings: [], detail: { entries: [entry] } });
  });

  it('warns at once of a payment trap, in the entry that holds it', async () => {
    const { entryId, warnings } = await buyer.addEntry(adId, { text: TRAP_TEXT });
    expect(warnings[0]).toMatchObject({ section: 'risks', severity: 'danger', citations: [{ source: { entryId, number: 1 } }] });
    expect((await buyer.addEntry(adId)).warnings).toEqual([]);
  });

  it.each([
    ['nothing', { text: ' \n' }, 'invalid_request'],
    ['too much text', { text: 'x'.repeat(LIMITS.entryChars + 1) }, 'invalid_request'],
    ['a seventh image', { imageIds: Array(LIMITS.imagesPerEntry + 1).fill(UNKNOWN_ID) }, 'invalid_request'],
    ['an unknown image', { text: 'Voici la photo.', imageIds: [UNKNOWN_ID] }, 'not_found'],
  ])('refuses an entry with %s', async (_case, fields, code) => {
    await expectRefusal(buyer.addEntry(adId, fields), code);
    expect((await buyer.settled(adId)).entries).toEqual([]);
  });

  it('refuses an image over the size limit', () =>
    expectRefusal(buyer.api.uploadImage({ file: new Blob([new Uint8Array(LIMITS.imageBytes + 1)]) }), 'image_too_large'));

  it('discards an upload that nothing has taken', async () => {
    const imageId = await buyer.upload();
    await buyer.api.discardImage({ imageId });
    await expectRefusal(buyer.api.getImage({ imageId }), 'not_found');
  });

  it('keeps an image with the entry that took it', async () => {
    const imageId = await buyer.upload();
    await buyer.addEntry(adId, { imageIds: [imageId] });
    await expectRefusal(buyer.addEntry(adId, { imageIds: [imageId] }), 'not_found');
    await expectRefusal(buyer.api.discardImage({ imageId }), 'not_found');
    expect(await buyer.api.getImage({ imageId })).toMatchObject({ id: imageId, reading: { kind: 'no_text' } });
  });

  it("erases an entry with its images and quotes, and keeps the version's verdict", async () => {
    const imageId = await buyer.upload();
    const { entryId } = await buyer.addEntry(adId, { text: TRAP_TEXT, imageIds: [imageId] });
    const { report } = await buyer.reassess(adId);
    expect(JSON.stringify(report)).toContain('cliquez sur ce lien');

    const { detail } = await buyer.api.deleteEntry({ adId, entryId });
    expect(detail).toMatchObject({ entries: [], report: { id: report.id, verdict: 'pass' } });
    expect(JSON.stringify(detail)).not.toContain('cliquez sur ce lien');
    await expectRefusal(buyer.api.getImage({ imageId }), 'not_found');
    await expectRefusal(buyer.api.deleteEntry({ adId, entryId }), 'not_found');
  });
}
