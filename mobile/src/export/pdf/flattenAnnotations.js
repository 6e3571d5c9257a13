import {
  AnnotationFlags,
  concatTransformationMatrix,
  drawObject,
  PDFAnnotation,
  PDFArray,
  PDFDict,
  PDFName,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
} from "@cantoo/pdf-lib";

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

function readNumbers(dictionary, key) {
  const array = dictionary.lookupMaybe(PDFName.of(key), PDFArray);
  return array?.asArray().map((_, index) => array.lookup(index).asNumber());
}

/** Returns the upright rectangle that encloses `box` after transformation by a matrix. */
function getBounds([left, bottom, right, top], [a, b, c, d, e, f] = IDENTITY_MATRIX) {
  const corners = [
    [left, bottom],
    [left, top],
    [right, bottom],
    [right, top],
  ];
  const xValues = corners.map(([x, y]) => a * x + c * y + e);
  const yValues = corners.map(([x, y]) => b * x + d * y + f);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

function getVisibleAppearance(annotation) {
  if (annotation.hasFlag(AnnotationFlags.Hidden | AnnotationFlags.NoView)) return undefined;
  const appearance = annotation.AP()?.lookup(PDFName.of("N"));
  return appearance instanceof PDFDict
    ? appearance.lookup(annotation.getAppearanceState())
    : appearance;
}

function drawAnnotation(page, annotation) {
  const appearance = getVisibleAppearance(annotation);
  const box = appearance instanceof PDFStream && readNumbers(appearance.dict, "BBox");
  if (!box) return;
  const source = getBounds(box, readNumbers(appearance.dict, "Matrix"));
  if (source.width === 0 || source.height === 0) return;

  const target = getBounds(readNumbers(annotation.dict, "Rect"));
  const xScale = target.width / source.width;
  const yScale = target.height / source.height;
  appearance.dict.set(PDFName.of("Subtype"), PDFName.of("Form"));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(
      xScale,
      0,
      0,
      yScale,
      target.x - source.x * xScale,
      target.y - source.y * yScale,
    ),
    drawObject(page.node.newXObject("Annotation", page.doc.context.register(appearance))),
    popGraphicsState(),
  );
}

/**
 * Draws the annotations of `page` into its content. Embedding a page keeps only its content, and
 * would otherwise lose filled-in form fields, signatures and "Paid" stamps.
 */
export function flattenAnnotations(page) {
  for (const ref of page.node.Annots()?.asArray() ?? []) {
    const dictionary = page.doc.context.lookup(ref);
    if (dictionary instanceof PDFDict) drawAnnotation(page, PDFAnnotation.fromDict(dictionary));
  }
  page.node.delete(PDFName.of("Annots"));
}
