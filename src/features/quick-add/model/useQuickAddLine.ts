import {useEffect, useMemo, useState} from 'react';
import {logError} from '../../../shared/lib';
import {readDisplayTime, useDisplayTime, useServices} from '../../../shared/services';
import type {parseQuickAdd, QuickAddResult, RecognizedPhrase} from './parseQuickAdd';

/** chrono-node builds its patterns when it loads, so it stays out of the app's start. */
const loadParser = () => import('./parseQuickAdd');

/** The typed line, and what it says. */
export function useQuickAddLine() {
  const {platform} = useServices();
  const displayTime = useDisplayTime();
  const [line, setLine] = useState('');
  const [ignoredKeys, setIgnoredKeys] = useState<string[]>([]);
  const [parser, setParser] = useState<{parseQuickAdd: typeof parseQuickAdd} | null>(null);
  const isEmpty = line.trim() === '';
  if (isEmpty && ignoredKeys.length > 0) setIgnoredKeys([]);

  useEffect(() => {
    if (!isEmpty) loadParser().then(setParser, error => logError('loadParser', error));
  }, [isEmpty]);

  const preview = useMemo(
    () => (isEmpty ? null : (parser?.parseQuickAdd(line, displayTime, ignoredKeys) ?? null)),
    [isEmpty, parser, line, displayTime, ignoredKeys],
  );

  return {
    line,
    setLine,
    isEmpty,
    /** Null while the line is empty, and until the parser has loaded. */
    preview,
    /** Parses at this instant, since `preview` can be a minute old. */
    parseLine: async (): Promise<QuickAddResult> =>
      (await loadParser()).parseQuickAdd(line, readDisplayTime(platform), ignoredKeys),
    ignorePhrases: (kind: RecognizedPhrase['kind']) => {
      const phrases = preview?.phrases.filter(phrase => phrase.kind === kind) ?? [];
      setIgnoredKeys([...ignoredKeys, ...phrases.map(phrase => phrase.key)]);
    },
    /** Removes the line of this render, and keeps whatever was typed after it. */
    consumeLine: () =>
      setLine(current =>
        current.startsWith(line) ? current.slice(line.length).trimStart() : current,
      ),
  };
}
