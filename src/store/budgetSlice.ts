import type { Project } from '../domain/budget/schemas';
import { upsertRecord } from '../utils/records';
import type { AppStore } from './types';

export interface BudgetSlice {
  saveProject: (project: Project) => void;
}

export function createBudgetSlice({ setState }: AppStore): BudgetSlice {
  return {
    saveProject: project =>
      setState(({ projects }) => ({
        projects: upsertRecord(projects, project),
      })),
  };
}
