import {find} from 'linkifyjs';

interface NotesSegment {
  text: string;
  /** Set for a web address. */
  url?: string;
}

/** Splits notes into text and http(s) links. An address without a scheme opens as https. */
export function splitNotes(notes: string): NotesSegment[] {
  const links = find(notes, 'url', {defaultProtocol: 'https'}).filter(({href}) =>
    /^https?:\/\//i.test(href),
  );
  const segments: NotesSegment[] = [];
  let textStart = 0;
  for (const {start, end, value, href} of links) {
    segments.push({text: notes.slice(textStart, start)}, {text: value, url: href});
    textStart = end;
  }
  return [...segments, {text: notes.slice(textStart)}].filter(({text}) => text !== '');
}
