import {DomUtils, parseDocument, Parser} from 'htmlparser2';
import {findInnermost, joinBlocks, type Container, type HtmlBlock} from './htmlBlock';
import {convertHtmlToLines, isBlockTag} from './htmlToNotes';
import {parseListMarker, removeListMarker} from './listMarker';

/** The tree walk and the serializer recurse, so deeper markup is not kept. */
const MAX_DEPTH = 100;
const SERIALIZER_OPTIONS = {decodeEntities: false, emptyAttrs: true};

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
type HtmlElement = Extract<HtmlNode, {attribs: unknown}>;

export interface SourceBlock extends HtmlBlock {
  /** The position in the description. */
  index: number;
  /** The text, without a list marker. Empty for markup such as a checkbox or a column group. */
  lines: string[];
  /** The `li` whose marker starts the first line. */
  item: Container | undefined;
}

function measureDepth(html: string): number {
  let depth = 0;
  let maxDepth = 0;
  new Parser({
    onopentag: () => (maxDepth = Math.max(maxDepth, ++depth)),
    onclosetag: () => depth--,
  }).end(html);
  return maxDepth;
}

function isContainer(element: HtmlElement, parent: Container | undefined): boolean {
  const isCodeBlock = element.name === 'code' && parent?.tagName === 'pre';
  return isCodeBlock || DomUtils.existsOne(({name}) => isBlockTag(name), [element]);
}

function collectBlocks(nodes: readonly HtmlNode[], containers: Container[]): HtmlBlock[] {
  const blocks: HtmlBlock[] = [];
  let inlineHtml = '';

  function endInlineContent() {
    if (inlineHtml.trim() !== '') blocks.push({containers, html: inlineHtml});
    inlineHtml = '';
  }

  for (const node of nodes) {
    const element = 'attribs' in node ? node : null;
    // The web editor puts an image between paragraphs.
    if (element?.name === 'hr' || (element?.name === 'img' && containers.length === 0)) {
      endInlineContent();
      blocks.push({containers, html: DomUtils.getOuterHTML(node, SERIALIZER_OPTIONS)});
    } else if (element && isContainer(element, containers.at(-1))) {
      endInlineContent();
      const container = {tagName: element.name, attributes: element.attribs};
      blocks.push(...collectBlocks(element.children, [...containers, container]));
    } else {
      inlineHtml += DomUtils.getOuterHTML(node, SERIALIZER_OPTIONS);
    }
  }
  // A blank paragraph is a blank line.
  if (blocks.length === 0 && containers.at(-1)?.tagName === 'p') {
    return [{containers, html: inlineHtml}];
  }
  endInlineContent();
  return blocks;
}

export function splitIntoBlocks(html: string): SourceBlock[] {
  if (measureDepth(html) > MAX_DEPTH) return [];
  const {children} = parseDocument(html, {decodeEntities: false});

  return collectBlocks(children, []).map((block, index) => {
    const [firstLine, ...otherLines] = convertHtmlToLines(joinBlocks([block]));
    if (firstLine === undefined) return {...block, index, lines: [], item: undefined};
    const item = findInnermost(block.containers, /^li$/);
    if (!item) return {...block, index, lines: [firstLine, ...otherLines], item};

    // Read alone, each block of an item gets the marker. In the description only the first does.
    const isFirstOfItem = item.marker === undefined;
    item.marker ??= parseListMarker(firstLine) ?? undefined;
    const lines = [removeListMarker(firstLine), ...otherLines];
    return {...block, index, lines, item: isFirstOfItem ? item : undefined};
  });
}
