import type { Size } from '../camera.ts';
import type { Gl } from './gl.ts';

export interface Texture {
  target: GLenum;
  handle: WebGLTexture;
  dispose(): void;
}

/** A texture that can be drawn into. */
export interface RenderTarget extends Texture {
  framebuffer: WebGLFramebuffer;
}

/** Linearly filtered and clamped at the edges. It stays bound, ready for an upload. */
function createTexture(gl: Gl, target: GLenum): Texture {
  const handle = gl.createTexture();
  gl.bindTexture(target, handle);
  gl.pixelStorei(gl.UNPACK_ALIGNMENT, 1);
  for (const filter of [gl.TEXTURE_MIN_FILTER, gl.TEXTURE_MAG_FILTER]) {
    gl.texParameteri(target, filter, gl.LINEAR);
  }
  for (const axis of [gl.TEXTURE_WRAP_S, gl.TEXTURE_WRAP_T, gl.TEXTURE_WRAP_R]) {
    gl.texParameteri(target, axis, gl.CLAMP_TO_EDGE);
  }
  return { target, handle, dispose: () => gl.deleteTexture(handle) };
}

export function createColorTexture(gl: Gl, size: Size, rgba: Uint8Array | null): Texture {
  const texture = createTexture(gl, gl.TEXTURE_2D);
  const { width, height } = size;
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA8, width, height, 0, gl.RGBA, gl.UNSIGNED_BYTE, rgba);
  return texture;
}

export function createCodeTexture(gl: Gl, { width, height }: Size, codes: Uint8Array): Texture {
  const texture = createTexture(gl, gl.TEXTURE_2D);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.R8, width, height, 0, gl.RED, gl.UNSIGNED_BYTE, codes);
  return texture;
}

export function createVolumeTexture(
  gl: Gl,
  { width, height, depth }: Size & { depth: number },
  codes: Uint8Array,
): Texture {
  const texture = createTexture(gl, gl.TEXTURE_3D);
  gl.texImage3D(gl.TEXTURE_3D, 0, gl.R8, width, height, depth, 0, gl.RED, gl.UNSIGNED_BYTE, codes);
  return texture;
}

export function createRenderTarget(gl: Gl, size: Size): RenderTarget {
  const texture = createColorTexture(gl, size, null);
  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture.handle, 0);
  return {
    ...texture,
    framebuffer,
    dispose() {
      gl.deleteFramebuffer(framebuffer);
      texture.dispose();
    },
  };
}
