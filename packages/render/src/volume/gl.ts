type ConstantName = Extract<keyof WebGL2RenderingContext, Uppercase<string>>;

/**
 * The WebGL2 calls that the renderer may use. expo-gl declares the whole API but throws or differs
 * on phones for parts of it, so read a call's source in expo-gl/common before adding it here.
 */
export type Gl = Pick<
  WebGL2RenderingContext,
  | ConstantName
  | 'activeTexture'
  | 'attachShader'
  | 'bindBuffer'
  | 'bindFramebuffer'
  | 'bindTexture'
  | 'bindVertexArray'
  | 'blendFunc'
  | 'clear'
  | 'clearColor'
  | 'compileShader'
  | 'createBuffer'
  | 'createFramebuffer'
  | 'createProgram'
  | 'createShader'
  | 'createTexture'
  | 'createVertexArray'
  | 'deleteBuffer'
  | 'deleteFramebuffer'
  | 'deleteProgram'
  | 'deleteShader'
  | 'deleteTexture'
  | 'deleteVertexArray'
  | 'disable'
  | 'drawArrays'
  | 'enable'
  | 'enableVertexAttribArray'
  | 'framebufferTexture2D'
  | 'getProgramInfoLog'
  | 'getProgramParameter'
  | 'getShaderInfoLog'
  | 'getUniformLocation'
  | 'linkProgram'
  | 'shaderSource'
  | 'texImage2D'
  | 'texImage3D'
  | 'texParameteri'
  | 'uniform1f'
  | 'uniform1i'
  | 'uniform3fv'
  | 'uniform4fv'
  | 'uniformMatrix4fv'
  | 'useProgram'
  | 'vertexAttribPointer'
  | 'viewport'
> & {
  /** Phones ignore the `srcOffset` and `length` arguments. */
  bufferData(target: GLenum, data: ArrayBufferView, usage: GLenum): void;
  pixelStorei(name: WebGL2RenderingContext['UNPACK_ALIGNMENT'], value: number): void;
  /** Phones return no bytes for the RED format. */
  readPixels(
    x: number,
    y: number,
    width: number,
    height: number,
    format: WebGL2RenderingContext['RGBA'],
    type: WebGL2RenderingContext['UNSIGNED_BYTE'],
    pixels: Uint8Array,
  ): void;
};
