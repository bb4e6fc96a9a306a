import type { ArFrame, ArRenderTarget, WorldPosition } from './ar-service';

/** The cosine of the steepest slope that counts as horizontal, about 25 degrees. */
const MIN_NORMAL_Y = 0.9;
/** A hit pose's y axis is the surface normal. This matrix element is its vertical component. */
const NORMAL_Y_INDEX = 5;
const BUFFER_ATTRIBUTES = { antialias: false, depth: false };

export type WebXrTracker = Awaited<ReturnType<typeof createWebXrTracker>>;

/** Gives `session` a WebGL2 layer and a hit test, and converts its frames. */
export async function createWebXrTracker(session: XRSession) {
  const gl = await createContext();
  const layer = new XRWebGLLayer(session, gl, BUFFER_ATTRIBUTES);
  await session.updateRenderState({ baseLayer: layer, depthNear: 0.02 });
  // A page may hold only a few contexts, and the browser would evict the map's first.
  session.addEventListener('end', () => gl.getExtension('WEBGL_lose_context')?.loseContext());

  const worldSpace = await session.requestReferenceSpace('local');
  const viewerSpace = await session.requestReferenceSpace('viewer');
  const hitTestSource = await session.requestHitTestSource?.({ space: viewerSpace });
  let hasTracked = false;
  let anchorRequest: { position: WorldPosition | null; anchor?: XRAnchor } = { position: null };

  function findHitPosition(xrFrame: XRFrame): WorldPosition | undefined {
    const position = (hitTestSource ? xrFrame.getHitTestResults(hitTestSource) : [])
      .flatMap((result) => result.getPose(worldSpace)?.transform ?? [])
      .find(({ matrix }) => (matrix[NORMAL_Y_INDEX] ?? 0) > MIN_NORMAL_Y)?.position;
    return position && [position.x, position.y, position.z];
  }

  function updateAnchor(xrFrame: XRFrame, position: WorldPosition | null) {
    if (position === anchorRequest.position) return;
    anchorRequest.anchor?.delete();
    anchorRequest = { position };
    if (!position || !session.enabledFeatures?.includes('anchors')) return;
    const [x, y, z] = position;
    xrFrame.createAnchor?.(new XRRigidTransform({ x, y, z }), worldSpace)?.then(
      (anchor) => {
        if (position === anchorRequest.position) anchorRequest.anchor = anchor;
        else anchor.delete();
      },
      // Without an anchor, the position is only left uncorrected for drift.
      () => undefined,
    );
  }

  function readFrame(
    xrFrame: XRFrame,
    anchorPosition: WorldPosition | null,
  ): { frame: ArFrame; target: ArRenderTarget } {
    if (gl.isContextLost()) throw new Error('The WebGL context of the XR session is lost');
    const viewerPose = xrFrame.getViewerPose(worldSpace);
    // A phone has one view.
    const view = viewerPose?.views[0];
    const { x = 0, y = 0, width = 0, height = 0 } = (view && layer.getViewport(view)) ?? {};
    const target = {
      gl,
      framebuffer: layer.framebuffer,
      viewport: { x, y, width, height },
      pixelRatio: width / window.innerWidth,
    };
    if (!view || viewerPose.emulatedPosition) {
      return { frame: { status: hasTracked ? 'lost' : 'initializing' }, target };
    }

    hasTracked = true;
    updateAnchor(xrFrame, anchorPosition);
    const { anchor } = anchorRequest;
    const pose = {
      viewMatrix: view.transform.inverse.matrix,
      projectionMatrix: view.projectionMatrix,
      hitPosition: findHitPosition(xrFrame),
      anchorMatrix: anchor && xrFrame.getPose(anchor.anchorSpace, worldSpace)?.transform.matrix,
    };
    return { frame: { status: 'tracking', pose }, target };
  }

  return { session, readFrame };
}

async function createContext(): Promise<WebGL2RenderingContext> {
  const gl = document.createElement('canvas').getContext('webgl2', BUFFER_ATTRIBUTES);
  if (!(gl instanceof WebGL2RenderingContext))
    throw new Error('Cannot create a WebGL2 context for the XR session');
  await gl.makeXRCompatible();
  return gl;
}
