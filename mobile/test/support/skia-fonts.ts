import type { SkiaApi } from '@/device/imaging/skia-api';

/** A phone gives paragraphs its own fonts. CanvasKit has none, so these stand in, tried in order. */
export function withFonts(skia: SkiaApi, fontFiles: Uint8Array[]): SkiaApi {
  const provider = skia.TypefaceFontProvider.Make();
  const fontFamilies = fontFiles.map((bytes, index) => {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
    if (!typeface) throw new Error('A font did not load.');
    provider.registerFont(typeface, `font ${index}`);
    return `font ${index}`;
  });

  return {
    ...skia,
    ParagraphBuilder: {
      Make(style) {
        const builder = skia.ParagraphBuilder.Make(style, provider);
        const pushStyle = builder.pushStyle.bind(builder);
        builder.pushStyle = (textStyle) => pushStyle({ ...textStyle, fontFamilies });
        return builder;
      },
    },
  };
}
