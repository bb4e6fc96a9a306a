const { mkdtempSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Creates the file to which every test process appends the hashes of the worklets it checked. */
module.exports = function createWorkletLog() {
  const directory = mkdtempSync(path.join(tmpdir(), 'worklets-'));
  process.env.WORKLET_LOG_PATH = path.join(directory, 'hashes.txt');
  writeFileSync(process.env.WORKLET_LOG_PATH, '');
};
