import { randomUUID } from 'node:crypto';

export async function keysIn(store) {
  const keys = [];
  for await (const files of store.list()) keys.push(...files.map(file => file.key));
  return keys.sort();
}

/** What the disk store and its S3 twin must both do. `open` gives an empty store under the given root. */
export function describeMediaStore(open) {
  const bytes = Buffer.from([0xff, 0xd8, 0, 1, 2]);
  let store;
  beforeEach(() => {
    store = open(randomUUID());
  });

  it('gives back what was stored, and null for anything else', async () => {
    await store.put('anna/1.jpg', bytes);
    expect(await store.get('anna/1.jpg')).toEqual(bytes);
    expect(await store.get('anna/2.jpg')).toBeNull();
  });

  it('removes files, whether or not they exist', async () => {
    await Promise.all(['anna/1.jpg', 'anna/2.jpg'].map(key => store.put(key, bytes)));
    await store.remove(['anna/1.jpg', 'anna/never.jpg', 'nobody/1.jpg']);
    await store.remove([]);
    expect(await keysIn(store)).toEqual(['anna/2.jpg']);
  });

  it('removes a folder of more than one page, twice over, and not its namesake', async () => {
    for (let batch = 0; batch < 21; batch++)
      await Promise.all(Array.from({ length: 50 }, (_, n) => store.put(`ann/${batch}-${n}.jpg`, bytes)));
    await store.put('anna/1.jpg', bytes);
    expect(await keysIn(store)).toHaveLength(1051);

    await store.removeFolder('ann');
    expect(await keysIn(store)).toEqual(['anna/1.jpg']);
    await expect(store.removeFolder('ann')).resolves.toBeUndefined();
  });

  it('sees nothing of another root', async () => {
    await open(randomUUID()).put('anna/1.jpg', bytes);
    expect(await keysIn(store)).toEqual([]);
  });
}
