import { hasRecordings } from '@tornado/dev/recordings';

export default function reportRecordings() {
  if (!hasRecordings) {
    console.log('No recordings found (set RECORDINGS_DIR): tests on real recordings are skipped.');
  }
}
