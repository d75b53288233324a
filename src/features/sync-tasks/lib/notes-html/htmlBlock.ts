import type {ListMarker} from './listMarker';

/** An element that holds blocks. The blocks of one element share the object. */
export interface Container {
  tagName: string;
  /** The values are HTML source: their entities are not decoded. */
  attributes: Record<string, string>;
  /** For an `li`, the marker that its first line has in the notes. */
  marker?: ListMarker;
}

/** The inline content between two block boundaries. */
export interface HtmlBlock {
  /** Outermost first. */
  containers: Container[];
  html: string;
}

export function findInnermost(containers: readonly Container[], tagPattern: RegExp) {
  return containers.filter(container => tagPattern.test(container.tagName)).at(-1);
}

/** Returns the outer part of `containers`, which ends with `container`. */
export function sliceThrough(containers: readonly Container[], container: Container): Container[] {
  return containers.slice(0, containers.indexOf(container) + 1);
}

export function listSharedContainers(first: readonly Container[], second: readonly Container[]) {
  const index = first.findIndex((container, depth) => container !== second[depth]);
  return index < 0 ? [...first] : first.slice(0, index);
}

function buildOpenTag(tagName: string, attributes: Container['attributes']): string {
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${value.replaceAll('"', '&quot;')}"`)
    .join('');
  return `<${tagName}${attributeText}>`;
}

function buildCloseTags(containers: readonly Container[]): string {
  return containers.reduceRight((html, {tagName}) => `${html}</${tagName}>`, '');
}

/** Returns the HTML of `blocks`, in which each item reads with its `marker`. */
export function joinBlocks(blocks: readonly HtmlBlock[]): string {
  const nextNumbers = new Map<Container | undefined, number>();

  function getAttributes(containers: readonly Container[], depth: number, container: Container) {
    const attributes = {...container.attributes};
    const {number, isChecked} = container.marker ?? {};
    if (container.tagName === 'ol') {
      const start = containers[depth + 1]?.marker?.number ?? attributes.start ?? '1';
      if (start !== (attributes.start ?? '1')) attributes.start = start;
      nextNumbers.set(container, Number(start));
    }
    if (number !== undefined) {
      const list = containers[depth - 1];
      delete attributes.value;
      if (Number(number) !== nextNumbers.get(list)) attributes.value = number;
      nextNumbers.set(list, Number(number) + 1);
    }
    if (isChecked !== undefined) attributes['data-checked'] = String(isChecked);
    return attributes;
  }

  let html = '';
  let openContainers: Container[] = [];
  for (const {containers, html: blockHtml} of blocks) {
    const sharedCount = listSharedContainers(openContainers, containers).length;
    html += buildCloseTags(openContainers.slice(sharedCount));
    for (const [depth, container] of containers.entries()) {
      if (depth < sharedCount) continue;
      html += buildOpenTag(container.tagName, getAttributes(containers, depth, container));
    }
    html += blockHtml;
    openContainers = containers;
  }
  return html + buildCloseTags(openContainers);
}
