import {spacing} from '../../theme';

const FIELD_MARGIN = spacing.sm;
/** The space above an input that holds its label, at up to twice the default text size. */
const LABEL_HEIGHT = 44;

/**
 * Returns the scroll offset nearest to `viewport.offset` that shows `field` and its label. Where
 * they do not fit, the input has priority over its error, and the error over the label.
 */
export function getRevealOffset(
  field: {top: number; height: number},
  viewport: {offset: number; height: number},
): number {
  const labelOffset = Math.min(viewport.offset, field.top - LABEL_HEIGHT);
  const errorOffset = field.top + field.height + FIELD_MARGIN - viewport.height;
  const inputOffset = field.top - FIELD_MARGIN;
  return Math.max(Math.min(Math.max(labelOffset, errorOffset), inputOffset), 0);
}
