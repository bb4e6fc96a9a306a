import { z } from 'zod';

import { viewColorsSchema } from './color-settings.ts';
import type { CustomProduct } from './custom-product.ts';
import { latLonSchema, type LatLon } from './geo.ts';
import { gridViewSchema } from './grid-view.ts';
import { isCustomProduct, productSchema, type Product } from './product.ts';
import { siteIdSchema, type RadarSite } from './site.ts';
import { stormMotionSchema } from './storm-motion.ts';

/** Below every scan plan, so that the nearest tilt is always a volume's lowest. */
export const LOWEST_TILT_DEG = -1;
/** About 200 km across a phone, which shows where a radar's storms are. */
const SITE_ZOOM = 7;
/** About 80 km across a phone, which shows a hook echo. */
const DEFAULT_ZOOM = 8.25;

/** A north-up Web Mercator camera. At zoom z the world is 512 * 2^z points wide. */
export const mapCameraSchema = latLonSchema.extend({ zoom: z.number().min(0).max(22) });
export type MapCamera = z.infer<typeof mapCameraSchema>;

/** Everything that determines a radar picture: the screen state, and what is saved or linked. */
export const radarViewSchema = z.object({
  version: z.literal(1),
  siteId: siteIdSchema,
  /** The selected sweep's time, or `live` to follow the newest sweep. */
  frameTimeMs: z.union([z.number(), z.literal('live')]),
  product: productSchema,
  /** The product of the lower pane; null with one pane. */
  secondProduct: productSchema.nullable(),
  /** The nearest tilt that the volume has is shown. */
  tiltDeg: z.number().min(LOWEST_TILT_DEG).max(90),
  camera: mapCameraSchema,
  /** Applies to reflectivity; other products always show raw gates. */
  isSmoothed: z.boolean(),
  /** Null follows the device's colour settings. Saving or sharing a view copies them here. */
  colors: viewColorsSchema.nullable().default(null),
  /** False shows the velocity product as measured, with its folds. */
  isDealiased: z.boolean(),
  /** Set by the user. Null uses each scan's default motion. */
  stormMotion: stormMotionSchema.nullable(),
  showsCouplets: z.boolean(),
  showsOfficialMarkers: z.boolean(),
  showsStormTracks: z.boolean(),
  mode: z.enum(['2d', '3d']),
  /** Null in 2D. In 3D, null frames the area of `camera`. */
  gridView: gridViewSchema.nullable(),
});
export type RadarView = z.infer<typeof radarViewSchema>;

/** The camera on the user's position or on a town. */
export function getDefaultCamera({ lat, lon }: LatLon): MapCamera {
  return { lat, lon, zoom: DEFAULT_ZOOM };
}

/** The camera after choosing a radar, either directly or through a position near it. */
export function getSiteCamera(site: RadarSite, center: LatLon = site): MapCamera {
  return center === site
    ? { ...getDefaultCamera(site), zoom: SITE_ZOOM }
    : getDefaultCamera(center);
}

/** The newest base reflectivity of `site`, with the map centred on `center`. */
export function createRadarView(site: RadarSite, center: LatLon = site): RadarView {
  return {
    version: 1,
    siteId: site.id,
    frameTimeMs: 'live',
    product: 'REF',
    secondProduct: null,
    tiltDeg: LOWEST_TILT_DEG,
    camera: getSiteCamera(site, center),
    isSmoothed: true,
    colors: null,
    isDealiased: true,
    stormMotion: null,
    showsCouplets: false,
    showsOfficialMarkers: true,
    showsStormTracks: true,
    mode: '2d',
    gridView: null,
  };
}

/** The product of each pane. All panes share the view's camera, frame and tilt. */
export function getPaneProducts(view: RadarView): Product[] {
  return view.secondProduct ? [view.product, view.secondProduct] : [view.product];
}

export function getPaneChange(paneIndex: number, product: Product): Partial<RadarView> {
  return paneIndex === 0 ? { product } : { secondProduct: product };
}

/** Those of the panes and of the cross-section. */
export function listCustomProducts(view: RadarView): CustomProduct[] {
  return [...getPaneProducts(view), view.gridView?.sectionProduct ?? 'REF'].filter(isCustomProduct);
}

/** A custom product that has no replacement gives way to reflectivity. */
export function replaceCustomProducts(
  { product, secondProduct, gridView }: RadarView,
  findReplacement: (product: CustomProduct) => CustomProduct | undefined,
): Partial<RadarView> {
  const replaceProduct = (oldProduct: Product) =>
    isCustomProduct(oldProduct) ? (findReplacement(oldProduct) ?? 'REF') : oldProduct;
  return {
    product: replaceProduct(product),
    secondProduct: secondProduct && replaceProduct(secondProduct),
    gridView: gridView && { ...gridView, sectionProduct: replaceProduct(gridView.sectionProduct) },
  };
}
