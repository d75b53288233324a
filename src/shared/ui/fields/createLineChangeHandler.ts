interface LineChangeOptions {
  line: string;
  onChangeLine: (line: string) => void;
  onSubmit: () => void;
}

/** Returns `onChangeText` for a multiline input whose text wraps but holds no line break. */
export function createLineChangeHandler({line, onChangeLine, onSubmit}: LineChangeOptions) {
  return (text: string) => {
    // Some keyboards send Enter to a multiline input as text.
    if (text !== line && text.replace('\n', '') === line) onSubmit();
    else onChangeLine(text.replace(/[\r\n]+/g, ' '));
  };
}
