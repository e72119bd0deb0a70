import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DiskMediaStore } from '../../src/gateways/media/DiskMediaStore.ts';
import { describeMediaStore } from '../support/mediaStoreRules.ts';

const folder = mkdtempSync(join(tmpdir(), 'analyser-media-'));
afterAll(() => rmSync(folder, { recursive: true }));

describeMediaStore(root => new DiskMediaStore(join(folder, root)));
