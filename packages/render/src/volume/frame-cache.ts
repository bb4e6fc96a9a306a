interface Resource {
  dispose(): void;
}

/** GL objects that live for as long as every frame asks for them. */
export class FrameCache {
  private previous = new Map<string, Resource>();
  private current = new Map<string, Resource>();

  getOrCreate<Value extends Resource>(key: string, createValue: () => Value): Value {
    const value = this.current.get(key) ?? this.previous.get(key) ?? createValue();
    this.previous.delete(key);
    this.current.set(key, value);
    return value as Value;
  }

  /** Disposes whatever has not been requested since the last call. */
  endFrame(): void {
    this.previous.forEach((resource) => resource.dispose());
    this.previous = this.current;
    this.current = new Map();
  }

  dispose(): void {
    for (const resources of [this.previous, this.current]) {
      resources.forEach((resource) => resource.dispose());
      resources.clear();
    }
  }
}
