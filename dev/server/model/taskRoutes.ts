import {ApiError} from './apiError';
import {
  createRouteNotFoundResult,
  DELETED_RESULT,
  paginateItems,
  type RouteContext,
  type RouteResult,
  type Routes,
} from './route';
import type {ServerEnvironment} from './serverEnvironment';
import type {TaskDocument} from './taskDocument';

const CONDITION_PATTERN = /^(id|updated) (>|<=) '?([^']+)'?$/;

/** Supports the conditions that the app sends. */
function parseCondition(environment: ServerEnvironment, condition: string) {
  const [, field, operator, text] = CONDITION_PATTERN.exec(condition) ?? [];
  if (!text) throw new ApiError(400, 4024, `Unsupported filter condition: ${condition}`);

  // From 1.0 to 2.3, the boundary is converted to the server's zone and compared with UTC values.
  const hasZoneDefect = !environment.isBefore('1.0') && environment.isBefore('2.4');
  const boundaryShiftMs = hasZoneDefect ? environment.utcOffsetMs : 0;
  const boundary = field === 'id' ? Number(text) : Date.parse(text) + boundaryShiftMs;
  return (task: TaskDocument): boolean => {
    const value = field === 'id' ? task.id : Date.parse(task.updated);
    return operator === '>' ? value > boundary : value <= boundary;
  };
}

function listTasks(context: RouteContext): RouteResult {
  const {environment, projects, tasks, request} = context;
  const user = context.authenticate('tasks.read_all');
  const readableProjects = projects.listReadableProjects(user);
  const projectsById = new Map(readableProjects.map(project => [project.id, project]));
  const predicates = (request.query.filter?.split(' && ') ?? []).map(condition =>
    parseCondition(environment, condition),
  );
  const matchingTasks = tasks.listTasks().filter(task => {
    const project = projectsById.get(task.project_id);
    const isInScope = project
      ? !project.isArchived || task.is_favorite
      : task.is_favorite && projects.getProject(task.project_id).formerReaders.has(user);
    return isInScope && predicates.every(predicate => predicate(task));
  });
  if (request.query.order_by === 'desc') matchingTasks.reverse();
  return paginateItems(context, matchingTasks);
}

function assertTaskWritable({projects, tasks, authenticate, id}: RouteContext, action: string) {
  projects.getWritableProject(authenticate(`tasks.${action}`), tasks.getTask(id).project_id);
}

export const taskRoutes: Routes = {
  'GET /tasks': context =>
    context.environment.isBefore('1.0') ? createRouteNotFoundResult() : listTasks(context),

  'GET /tasks/all': context => {
    if (!context.environment.isBefore('1.0')) throw new ApiError(400, 2004, 'Invalid model.');
    return listTasks(context);
  },

  'GET /tasks/:id': ({projects, tasks, authenticate, id}) => {
    const user = authenticate('tasks.read_one');
    const task = tasks.getTask(id);
    projects.getReadableProject(user, task.project_id);
    return {json: task};
  },

  'PUT /projects/:id/tasks': ({projects, tasks, authenticate, id, request}) => {
    projects.getWritableProject(authenticate('tasks.create'), id);
    return {status: 201, json: tasks.createTask(id, request.body as Partial<TaskDocument>)};
  },

  'POST /tasks/:id': context => {
    assertTaskWritable(context, 'update');
    const body = context.request.body as Partial<TaskDocument>;
    return {json: context.tasks.replaceTask(context.id, body)};
  },

  'DELETE /tasks/:id': context => {
    assertTaskWritable(context, 'delete');
    context.tasks.deleteTask(context.id);
    return DELETED_RESULT;
  },
};
