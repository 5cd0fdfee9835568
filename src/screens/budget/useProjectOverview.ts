import { useMemo } from 'react';
import { useAppStore } from '../../context/StoreContext';
import {
  createProjectOverview,
  type ProjectOverview,
} from '../../domain/budget/overview';
import { findSelectedProject } from '../../domain/budget/projects';
import type { Project } from '../../domain/budget/schemas';

export function useSelectedProject(): Project | undefined {
  return useAppStore(({ projects, settings }) =>
    findSelectedProject(projects, settings.selectedProjectId),
  );
}

/** Returns the figures of the selected project, or undefined if there is no project. */
export function useProjectOverview(): ProjectOverview | undefined {
  const project = useSelectedProject();
  const categories = useAppStore(state => state.budgetCategories);
  const items = useAppStore(state => state.budgetItems);
  return useMemo(
    () => project && createProjectOverview(project, categories, items),
    [project, categories, items],
  );
}
