import type {RemoteProject} from '../../../shared/api';
import {insertRows, type SqlExecutor} from '../../../shared/db';

interface ProjectRow extends Pick<RemoteProject, 'id' | 'title'> {
  isArchived: number;
  isReadOnly: number;
}

export async function readProjects(executor: SqlExecutor): Promise<Map<number, RemoteProject>> {
  const rows = await executor.query<ProjectRow>(
    'SELECT id, title, is_archived AS isArchived, is_read_only AS isReadOnly FROM sync_projects',
  );
  return new Map(
    rows.map(row => [
      row.id,
      {...row, isArchived: row.isArchived === 1, isReadOnly: row.isReadOnly === 1},
    ]),
  );
}

export async function replaceProjects(transaction: SqlExecutor, projects: Iterable<RemoteProject>) {
  const rows = [...projects].map(({id, title, isArchived, isReadOnly}) => ({
    id,
    title,
    is_archived: Number(isArchived),
    is_read_only: Number(isReadOnly),
  }));
  await transaction.execute('DELETE FROM sync_projects');
  await insertRows(transaction, 'sync_projects', rows);
}
