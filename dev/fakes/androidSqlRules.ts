import type {SqlValue} from '../../src/shared/platform';

const MAX_VARIABLE_COUNT = 999;
const LITERAL_OR_COMMENT = /'(?:[^']|'')*'|"(?:[^"]|"")*"|--[^\n]*|\/\*[\s\S]*?\*\//g;

const NEWER_FUNCTION_NAMES =
  'iif|if|format|concat|concat_ws|string_agg|unhex|unistr|octet_length|unixepoch|timediff|sign|' +
  'substring|ceil|ceiling|floor|trunc|mod|pow|power|sqrt|exp|ln|log|log2|log10|pi|median|stdev|' +
  'variance|reverse|charindex|jsonb?\\w*|pragma_\\w+|generate_series';

/** Syntax that Android 7 (SQLite 3.9) lacks, or that its SQLite plugin dispatches incorrectly. */
const UNSUPPORTED_SYNTAX: Record<string, RegExp> = {
  UPSERT: /\bON\s+CONFLICT\b[^;]*?\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'a window function': /\)\s*OVER\b/i,
  'an aggregate FILTER': /\)\s*FILTER\s*\(/i,
  'an aggregate ORDER BY': /\bgroup_concat\s*\([^()]*\bORDER\s+BY\b/i,
  'a row value':
    /(\b(WHERE|AND|OR|ON|SET|WHEN|NOT|SELECT|HAVING)|[(,])\s*\([\w.?\s]+(,[\w.?\s]+)+\)\s*([<>=!]|(NOT\s+)?(IN|IS|BETWEEN)\b)/i,
  'NULLS FIRST or NULLS LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'RENAME COLUMN or DROP COLUMN': /\bALTER\s+TABLE\s+\S+\s+(DROP\b|RENAME\s+(?!TO\b))/i,
  'a generated column': /\bGENERATED\s+ALWAYS\b|\)\s*(STORED|VIRTUAL)\b/i,
  'a STRICT table': /[),]\s*STRICT\b/i,
  'UPDATE FROM': /^\s*UPDATE\b(?:[^()]|\((?:[^()]|\([^()]*\))*\))*\bFROM\b/i,
  'a RIGHT or FULL join': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  'IS DISTINCT FROM': /\bDISTINCT\s+FROM\b/i,
  MATERIALIZED: /\bMATERIALIZED\b/i,
  'TRUE or FALSE': /\b(TRUE|FALSE)\b/i,
  'a JSON operator': /->/,
  FTS5: /\bUSING\s+fts5\b/i,
  'VACUUM INTO': /^\s*VACUUM\b.*\bINTO\b/i,
  sqlite_schema: /\bsqlite_schema\b/i,
  'a function added after SQLite 3.9': new RegExp(`\\b(${NEWER_FUNCTION_NAMES})\\s*\\(`, 'i'),
  'a savepoint': /^\s*(SAVEPOINT|RELEASE|ROLLBACK\s+(TRANSACTION\s+)?TO)\b/i,
  'a transaction keyword that Android does not dispatch': /^\s*((BEGIN|COMMIT|ROLLBACK);|END\b)/i,
};

/** Returns the first word of `sql` in upper case. Android dispatches a statement by it. */
export function getStatementKeyword(sql: string): string {
  return /^\s*(\S*)/.exec(sql)?.[1]?.toUpperCase() ?? '';
}

function countVariables(code: string): number {
  return [...code.matchAll(/\?(\d*)/g)].reduce(
    (count, [, index]) => (index ? Math.max(count, Number(index)) : count + 1),
    0,
  );
}

function hasSecondStatement(code: string): boolean {
  const codeWithoutTriggerBody = code.replace(
    /^\s*CREATE\s+(TEMP\w*\s+)?TRIGGER\b[\s\S]*?;\s*END\b/i,
    '',
  );
  return /;\s*\S/.test(codeWithoutTriggerBody);
}

/** Throws when `sql` would fail, or silently misbehave, on the oldest supported Android version. */
export function assertAndroidCompatible(sql: string, parameterCount: number): void {
  const createError = (reason: string) =>
    new Error(`Unsupported on Android's SQLite 3.9: ${reason}; sql=${sql.slice(0, 300)}`);
  const code = sql.replace(LITERAL_OR_COMMENT, match => (/^['"]/.test(match) ? 'literal' : ' '));

  if (!/^\s*[a-z]/i.test(sql)) throw createError('a statement that does not start with a keyword');
  if (hasSecondStatement(code)) throw createError('several statements in one call');
  for (const [name, pattern] of Object.entries(UNSUPPORTED_SYNTAX)) {
    if (pattern.test(code)) throw createError(name);
  }
  const variableCount = countVariables(code);
  if (variableCount > MAX_VARIABLE_COUNT) {
    throw createError(`variableCount=${variableCount} exceeds ${MAX_VARIABLE_COUNT}`);
  }
  if (variableCount !== parameterCount) {
    throw createError(`variableCount=${variableCount}, parameterCount=${parameterCount}`);
  }
}

/** Only INSERT, UPDATE and DELETE keep parameter types. Other statements bind text, null as ''. */
export function convertParameters(sql: string, parameters: readonly SqlValue[]): SqlValue[] {
  return ['INSERT', 'UPDATE', 'DELETE'].includes(getStatementKeyword(sql))
    ? [...parameters]
    : parameters.map(value => String(value ?? ''));
}
