import { expect, test } from 'vitest';

import { createScanDetail, getScanSummary } from '../test/manual-frame-source';
import { ScanCatalog } from './scan-catalog';

const GROWING_DETAIL = { ...createScanDetail(0), completeCutCount: 1 };

test('a growing scan that is announced under a new revision is replaced', () => {
  const catalog = new ScanCatalog('KTLX');
  catalog.setLiveDetail(GROWING_DETAIL);
  catalog.setLiveDetail({ ...GROWING_DETAIL, revision: 'r2' });

  expect(catalog.scans).toMatchObject([{ revision: 'r2' }]);
});

test('an archived scan is not replaced by a late announcement of its live revision', () => {
  const catalog = new ScanCatalog('KTLX');
  catalog.setScans([getScanSummary({ ...GROWING_DETAIL, revision: 'archived' })]);
  catalog.setLiveDetail(GROWING_DETAIL);

  expect(catalog.scans).toMatchObject([{ revision: 'archived' }]);
});
