import type { SkiaObject } from './skia.ts';

/**
 * Keeps the pictures of the latest scene, and any other Skia object that it takes to the UI thread,
 * so that the next scene records only what changed.
 */
export class PictureCache {
  private previous = new Map<string, SkiaObject>();
  private current = new Map<string, SkiaObject>();
  private keyPrefix = '';

  /** `keyPrefix` identifies the inputs that every picture depends on. */
  beginScene(keyPrefix: string): void {
    this.keyPrefix = keyPrefix;
  }

  /** `keyParts` must identify every other input of `record`. */
  getOrRecord<T extends SkiaObject>(
    keyParts: (string | number | boolean | undefined)[],
    record: () => T,
  ): T {
    const key = `${this.keyPrefix}|${keyParts.join('|')}`;
    const picture = this.current.get(key) ?? this.previous.get(key) ?? record();
    this.previous.delete(key);
    this.current.set(key, picture);
    return picture as T;
  }

  /** Returns the pictures that only the previous scene used. The caller now owns them. */
  endScene(): SkiaObject[] {
    const unusedPictures = [...this.previous.values()];
    this.previous = this.current;
    this.current = new Map();
    return unusedPictures;
  }
}
