import type { SkPicture } from './skia.ts';

/** Keeps the pictures of the latest scene, so that the next scene records only what changed. */
export class PictureCache {
  private previous = new Map<string, SkPicture>();
  private current = new Map<string, SkPicture>();
  private keyPrefix = '';

  /** `keyPrefix` identifies the inputs that every picture depends on. */
  beginScene(keyPrefix: string): void {
    this.keyPrefix = keyPrefix;
  }

  /** `keyParts` must identify every other input of `record`. */
  getOrRecord(keyParts: (string | number | boolean | undefined)[], record: () => SkPicture) {
    const key = `${this.keyPrefix}|${keyParts.join('|')}`;
    const picture = this.current.get(key) ?? this.previous.get(key) ?? record();
    this.previous.delete(key);
    this.current.set(key, picture);
    return picture;
  }

  /** Returns the pictures that only the previous scene used. The caller now owns them. */
  endScene(): SkPicture[] {
    const unusedPictures = [...this.previous.values()];
    this.previous = this.current;
    this.current = new Map();
    return unusedPictures;
  }
}
