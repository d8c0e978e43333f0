import { useDecisionTodos } from '../absence/use-decision-todos';
import { useReturnedTodos } from '../expenses/use-returned-todos';
import type { Todo } from './todo';
import { useReportTodos } from './use-report-todos';

/** Every area's to-dos, in the order shown. */
export const useTodos = (): Todo[] => [...useDecisionTodos(), ...useReportTodos(), ...useReturnedTodos()];
