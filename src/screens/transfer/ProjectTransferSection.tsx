import ChartPie from 'lucide-react-native/icons/chart-pie';
import Callout from '../../components/display/Callout';
import DividedGroup from '../../components/layout/DividedGroup';
import Section from '../../components/layout/Section';
import { useMoneyFormat } from '../../context/MoneyFormatContext';
import { useAppStore } from '../../context/StoreContext';
import { sortProjects } from '../../domain/budget/projects';
import { exportBudgetItems } from '../../domain/transfer/exportBudgetItems';
import { toSafeFileName } from '../../utils/fileNames';
import { groupBy } from '../../utils/records';
import ExportRow from './export/ExportRow';

export default function ProjectTransferSection() {
  const { decimalSeparator } = useMoneyFormat();
  const projects = useAppStore(state => state.projects);
  const budgetItems = useAppStore(state => state.budgetItems);
  const categories = useAppStore(state => state.budgetCategories);
  const itemsByProject = groupBy(budgetItems, item => item.projectId);
  return (
    <Section title="Budget">
      {projects.length === 0 ? (
        <Callout icon={ChartPie}>
          Create a project on the Budget page, and you can export its items
          here.
        </Callout>
      ) : (
        <DividedGroup>
          {sortProjects(projects).map(({ id, name }) => {
            const items = itemsByProject.get(id) ?? [];
            return (
              <ExportRow
                key={id}
                title={`Export ${name}`}
                format="csv"
                fileStem={toSafeFileName(name, 'Project')}
                recordName="item"
                recordCount={items.length}
                createBytes={() =>
                  exportBudgetItems(items, categories, decimalSeparator)
                }
              />
            );
          })}
        </DividedGroup>
      )}
    </Section>
  );
}
