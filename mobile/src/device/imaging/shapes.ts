import type { SkCanvas, SkImage, SkParagraph } from '@shopify/react-native-skia';
import type { Paragraph, Picture, Shape } from '@/services/imaging';
import { ALIGN, BOLD, REGULAR } from './skia-api';
import { resized, type SkiaScope } from './skia-scope';

/** A paragraph, unlike plain text, joins the letters of Indian scripts and finds a font for each. */
export function layOut({ skia, own }: SkiaScope, paragraph: Paragraph): SkParagraph {
  const { text, width, fontSize, colour, align, bold } = paragraph;
  const laidOut = own(
    skia.ParagraphBuilder.Make({ textAlign: ALIGN[align] })
      .pushStyle({
        fontSize,
        color: skia.Color(colour),
        fontStyle: { weight: bold ? BOLD : REGULAR },
      })
      .addText(text)
      .build(),
  );
  laidOut.layout(width);
  return laidOut;
}

export function drawShapes(scope: SkiaScope, { shapes, ...size }: Picture): SkImage {
  return scope.drawImage(size, (canvas) => {
    canvas.clear(scope.skia.Color('#FFFFFF'));
    for (const shape of shapes) {
      canvas.save();
      canvas.translate(shape.x, shape.y);
      drawAtOrigin(scope, canvas, shape);
      canvas.restore();
    }
  });
}

function drawAtOrigin(scope: SkiaScope, canvas: SkCanvas, shape: Shape): void {
  const { width, height } = shape;
  if (shape.kind === 'text') {
    const paragraph = layOut(scope, shape);
    canvas.rotate(shape.degrees ?? 0, width / 2, height / 2);
    return paragraph.paint(canvas, 0, (height - paragraph.getHeight()) / 2);
  }
  const paint = scope.own(scope.skia.Paint());
  if (shape.kind === 'image') return resized(scope.decode(shape.jpeg), shape)(canvas, paint);
  paint.setColor(scope.skia.Color(shape.colour));
  canvas.drawRect({ x: 0, y: 0, width, height }, paint);
}
