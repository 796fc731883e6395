import type {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  FontWeight,
  ImageFormat,
  MipmapMode,
  Skia,
  TextAlign,
  TileMode,
} from '@shopify/react-native-skia';

/** Without the recorder, which serves only Skia's React components. */
export type SkiaApi = Omit<typeof Skia, 'Recorder'>;

// Importing the enums themselves would load the native module. Their types check these values.
export const NEAREST_PIXEL: FilterMode.Nearest = 0;
export const BLEND_PIXELS: FilterMode.Linear = 1;
export const NO_MIPMAP: MipmapMode.None = 0;
export const NEAREST_MIPMAP: MipmapMode.Nearest = 1;
export const CLAMP: TileMode.Clamp = 0;
export const REPLACE: BlendMode.Src = 1;
export const COLOUR_DODGE: BlendMode.ColorDodge = 18;
export const JPEG: ImageFormat.JPEG = 3;
export const REGULAR: FontWeight.Normal = 400;
export const BOLD: FontWeight.Bold = 700;
export const ALIGN: { left: TextAlign.Left; right: TextAlign.Right; centre: TextAlign.Center } = {
  left: 0,
  right: 1,
  centre: 2,
};
export const RGBA: { colorType: ColorType.RGBA_8888; alphaType: AlphaType.Unpremul } = {
  colorType: 4,
  alphaType: 3,
};
