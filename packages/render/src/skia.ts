// Skia's entry point loads React Native, so this package imports only its types and takes the API
// as a parameter. The compiler checks each constant below against the enum member it names.
import type {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FillType,
  FilterMode,
  FontHinting,
  MipmapMode,
  PaintStyle,
  PathVerb,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';

export type {
  SkCanvas,
  SkFont,
  SkImage,
  SkPaint,
  SkPath,
  SkPicture,
  SkRect,
  SkRuntimeEffect,
  SkShader,
  SkTypeface,
} from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

export interface SkiaObject {
  dispose(): void;
}

export const ALPHA_TYPE_PREMULTIPLIED: AlphaType.Premul = 2;
export const ALPHA_TYPE_UNPREMULTIPLIED: AlphaType.Unpremul = 3;
export const BLEND_MODE_DST_IN: BlendMode.DstIn = 6;
export const BLEND_MODE_MODULATE: BlendMode.Modulate = 13;
export const CLIP_OP_INTERSECT: ClipOp.Intersect = 1;
export const COLOR_TYPE_ALPHA_8: ColorType.Alpha_8 = 1;
export const COLOR_TYPE_RGBA_8888: ColorType.RGBA_8888 = 4;
export const FILL_TYPE_EVEN_ODD: FillType.EvenOdd = 1;
export const FILTER_MODE_NEAREST: FilterMode.Nearest = 0;
export const FONT_HINTING_NONE: FontHinting.None = 0;
export const MIPMAP_MODE_NONE: MipmapMode.None = 0;
export const PAINT_STYLE_STROKE: PaintStyle.Stroke = 1;
export const PATH_VERB_MOVE: PathVerb.Move = 0;
export const PATH_VERB_LINE: PathVerb.Line = 1;
export const STROKE_CAP_ROUND: StrokeCap.Round = 1;
export const STROKE_JOIN_ROUND: StrokeJoin.Round = 1;
export const TILE_MODE_CLAMP: TileMode.Clamp = 0;
export const TILE_MODE_REPEAT: TileMode.Repeat = 1;
export const VERTEX_MODE_TRIANGLES: VertexMode.Triangles = 0;
