import type { ReadonlyMat4 } from 'gl-matrix';

import type { Gl } from './gl.ts';
import type { Texture } from './gl-texture.ts';

const SHADER_PRELUDE = `#version 300 es
precision highp float;
precision highp sampler2D;
precision highp sampler3D;
`;

/** A linked shader program. The uniform setters apply to it after `bindProgram`. */
export class Program {
  private readonly gl: Gl;
  private readonly program: WebGLProgram;
  /** On phones getUniformLocation waits for the GL thread. */
  private readonly locations = new Map<string, WebGLUniformLocation | null>();

  /** Throws with the compiler's log when the sources do not link. */
  constructor(gl: Gl, vertexSource: string, fragmentSource: string) {
    this.gl = gl;
    this.program = gl.createProgram();
    const shaders = [
      compileShader(gl, gl.VERTEX_SHADER, vertexSource),
      compileShader(gl, gl.FRAGMENT_SHADER, fragmentSource),
    ];
    for (const shader of shaders) gl.attachShader(this.program, shader);
    gl.linkProgram(this.program);
    if (!gl.getProgramParameter(this.program, gl.LINK_STATUS)) {
      const shaderLogs = shaders.map((shader) => gl.getShaderInfoLog(shader)).join('');
      throw new Error(`Cannot link program: ${gl.getProgramInfoLog(this.program)} ${shaderLogs}`);
    }
    for (const shader of shaders) gl.deleteShader(shader);
  }

  bindProgram(): void {
    this.gl.useProgram(this.program);
  }

  setFloat(name: string, value: number): void {
    this.gl.uniform1f(this.getLocation(name), value);
  }

  setVector3(name: string, values: Iterable<number>): void {
    this.gl.uniform3fv(this.getLocation(name), new Float32Array(values));
  }

  /** Also sets an array of vectors. */
  setVector4(name: string, values: Iterable<number>): void {
    this.gl.uniform4fv(this.getLocation(name), new Float32Array(values));
  }

  setMatrix(name: string, matrix: ReadonlyMat4): void {
    this.gl.uniformMatrix4fv(this.getLocation(name), false, new Float32Array(matrix));
  }

  /** Binds each texture to its own unit, for the sampler uniform that its key names. */
  setTextures(textures: Record<string, Texture>): void {
    const { gl } = this;
    Object.entries(textures).forEach(([name, { target, handle }], unit) => {
      gl.activeTexture(gl.TEXTURE0 + unit);
      gl.bindTexture(target, handle);
      gl.uniform1i(this.getLocation(name), unit);
    });
  }

  dispose(): void {
    this.gl.deleteProgram(this.program);
  }

  private getLocation(name: string): WebGLUniformLocation {
    if (!this.locations.has(name)) {
      this.locations.set(name, this.gl.getUniformLocation(this.program, name));
    }
    // Browsers ignore a null location, but expo-gl would write to location 0.
    const location = this.locations.get(name);
    if (!location) throw new Error(`Program has no active uniform ${name}`);
    return location;
  }
}

function compileShader(gl: Gl, type: GLenum, source: string): WebGLShader {
  const shader = gl.createShader(type);
  if (!shader) throw new Error('Cannot create a shader: the GL context is lost');
  gl.shaderSource(shader, SHADER_PRELUDE + source);
  gl.compileShader(shader);
  return shader;
}
