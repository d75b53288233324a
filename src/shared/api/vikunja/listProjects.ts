import type {z} from 'zod';
import type {RemoteProject, TaskServerResponse} from '../taskServerClient';
import {parseBody, parseIntegerHeader, type ApiRequestSender} from './apiRequest';
import {PAGE_COUNT_HEADER, REQUESTED_PAGE_SIZE} from './pagination';
import {projectSchema} from './schemas';

const READ_PERMISSION = 0;
const projectListSchema = projectSchema.array().nullable();

type ProjectDocument = z.infer<typeof projectSchema>;

/** `username` is the signed-in user, where known. */
export async function listProjects(
  sendRequest: ApiRequestSender,
  username: string | null,
): Promise<TaskServerResponse<RemoteProject[]>> {
  const {data: documents, serverTimestamp} = await listProjectDocuments(sendRequest);
  const archivedIds = getArchivedIds(documents);
  const projects: RemoteProject[] = [];
  for (const document of documents) {
    projects.push({
      id: document.id,
      title: document.title,
      isArchived: archivedIds.has(document.id),
      isReadOnly: await isProjectReadOnly(sendRequest, document, username),
    });
  }
  return {data: projects, serverTimestamp};
}

async function listProjectDocuments(
  sendRequest: ApiRequestSender,
): Promise<TaskServerResponse<ProjectDocument[]>> {
  const documents: ProjectDocument[] = [];
  for (let page = 1; ; page++) {
    const response = await sendRequest({
      method: 'GET',
      path: '/projects',
      query: {page, per_page: REQUESTED_PAGE_SIZE, is_archived: 'true', expand: 'permissions'},
    });
    // Favorites and saved filters have negative ids, and are appended to every page.
    documents.push(...(parseBody(response, projectListSchema) ?? []).filter(({id}) => id > 0));
    if (page >= parseIntegerHeader(response, PAGE_COUNT_HEADER)) {
      return {data: documents, serverTimestamp: response.serverTimestamp};
    }
  }
}

/** Servers before 1.0 treat the descendants of an archived project as archived, without the flag. */
function getArchivedIds(documents: ProjectDocument[]): Set<number> {
  const archivedIds = new Set(documents.filter(project => project.is_archived).map(({id}) => id));
  // The iteration also visits the ids that it adds.
  for (const parentId of archivedIds) {
    documents
      .filter(project => project.parent_project_id === parentId)
      .forEach(({id}) => archivedIds.add(id));
  }
  return archivedIds;
}

async function isProjectReadOnly(
  sendRequest: ApiRequestSender,
  project: ProjectDocument,
  username: string | null,
): Promise<boolean> {
  if (project.owner?.username === username) return false;
  if (project.max_permission !== undefined) return project.max_permission === READ_PERMISSION;
  // Servers before 1.0 report the permission only for a single project.
  const response = await sendRequest({method: 'GET', path: `/projects/${project.id}`});
  return parseIntegerHeader(response, 'x-max-right') === READ_PERMISSION;
}
