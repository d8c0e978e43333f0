import type { Todo } from './todo';
import { useReportTodos } from './use-report-todos';

/** Every area's to-dos, in the order shown. */
export const useTodos = (): Todo[] => [...useReportTodos()];
