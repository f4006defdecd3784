import type { PdfBox, PdfField } from '../../src/types/pdf';
import { boxAround, type Matrix } from './matrix';

/** What is used here of pdf.js's untyped annotation data. */
interface Annotation {
  subtype: string;
  rect: number[];
  hidden?: boolean;
  password?: boolean;
  checkBox?: boolean;
  radioButton?: boolean;
  pushButton?: boolean;
  exportValue?: string;
  buttonValue?: string;
  fieldValue?: string | string[] | null;
  options?: { exportValue: string; displayValue: string }[];
  contentsObj?: { str: string };
  quadPoints?: Float32Array | null;
}

const QUAD_LENGTH = 8;

function valueOf(annotation: Annotation): PdfField['value'] {
  const { subtype, fieldValue, options } = annotation;
  if (annotation.hidden || annotation.password || annotation.pushButton) {
    return '';
  }
  if (subtype === 'FreeText') {
    return annotation.contentsObj?.str ?? '';
  }
  if (annotation.checkBox || annotation.radioButton) {
    const ticked = annotation.exportValue ?? annotation.buttonValue;
    return Boolean(fieldValue) && fieldValue !== 'Off' && fieldValue === ticked;
  }
  const labelOf = (value: string) =>
    options?.find(option => option.exportValue === value)?.displayValue;
  return [fieldValue ?? []]
    .flat()
    .map(value => labelOf(value) ?? value)
    .join(', ');
}

export function fieldsOf(
  annotations: Annotation[],
  matrix: Matrix,
): PdfField[] {
  return annotations
    .map(annotation => ({
      ...boxAround(matrix, annotation.rect),
      value: valueOf(annotation),
    }))
    .filter(field => field.value !== '');
}

export function strikeOutsOf(
  annotations: Annotation[],
  matrix: Matrix,
): PdfBox[] {
  return annotations
    .filter(({ subtype }) => subtype === 'StrikeOut')
    .flatMap<ArrayLike<number>>(({ quadPoints, rect }) =>
      quadPoints
        ? Array.from({ length: quadPoints.length / QUAD_LENGTH }, (_, quad) =>
            quadPoints.subarray(quad * QUAD_LENGTH, (quad + 1) * QUAD_LENGTH),
          )
        : [rect],
    )
    .map(points => boxAround(matrix, points));
}
