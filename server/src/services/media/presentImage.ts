import type { StoredImage } from '@analyser/contract/schemas/entry';
import type { ListedImage } from '../../repositories/adDetails.ts';
import { imagePath, type UrlSigner } from './UrlSigner.ts';

export function presentImage({ id, ownerId, width, height, bytes, reading }: ListedImage, signer: UrlSigner): StoredImage {
  return { id, width, height, bytes, reading, ...signer.sign(imagePath(id), ownerId) };
}
