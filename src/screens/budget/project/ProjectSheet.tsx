import { useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import Chip from '../../../components/controls/Chip';
import AmountField from '../../../components/fields/AmountField';
import ChipField from '../../../components/fields/ChipField';
import DateField from '../../../components/fields/DateField';
import TextField from '../../../components/fields/TextField';
import { useFormValues } from '../../../components/fields/useFormValues';
import FormActions from '../../../components/overlays/FormActions';
import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import { useMoneyFormat } from '../../../context/MoneyFormatContext';
import { useAppStore } from '../../../context/StoreContext';
import type { ProjectOverview } from '../../../domain/budget/overview';
import { PROJECT_TYPE_LABELS } from '../../../domain/budget/projects';
import { PROJECT_TYPES, projectSchema } from '../../../domain/budget/schemas';
import { toSingleLine } from '../../../domain/budget/singleLine';
import { getFieldError } from '../../../domain/fieldSchemas';
import { formatAmountInput, parseAmount } from '../../../utils/amountInput';
import { getCurrentTimestamp } from '../../../utils/dates';
import { createId } from '../../../utils/id';
import { formatCount } from '../../../utils/text';
import { PROJECT_ICONS } from './projectIcons';

const DATE_PRESETS = [{ label: 'No date', date: null }];

interface ProjectSheetProps {
  /** The project to edit; undefined when creating. */
  overview?: ProjectOverview;
  isBudgetFocused?: boolean;
}

export default function ProjectSheet({
  overview,
  isBudgetFocused = false,
}: ProjectSheetProps) {
  const closeSheet = useCloseSheet();
  const { showDialog } = useOverlays();
  const { decimalSeparator } = useMoneyFormat();
  const today = useAppStore(state => state.today);
  const saveProject = useAppStore(state => state.saveProject);
  const removeProject = useAppStore(state => state.removeProject);
  const budgetInputRef = useRef<TextInputInstance>(null);
  const { values, setValue, isDirty } = useFormValues(() => ({
    id: overview?.id ?? createId(),
    name: overview?.name ?? '',
    type: overview?.type ?? 'custom',
    budgetText: formatAmountInput(overview?.totalBudget ?? 0, decimalSeparator),
    date: overview?.date ?? null,
    createdAt: overview?.createdAt ?? getCurrentTimestamp(),
  }));
  const { budgetText, ...fields } = values;
  const name = toSingleLine(values.name);
  const nameError = getFieldError(projectSchema.entries.name, name);
  const totalBudget = parseAmount(budgetText, decimalSeparator).amount;
  const canSave = nameError === undefined && totalBudget !== undefined;

  function submitProject() {
    if (canSave) {
      closeSheet();
      saveProject({ ...fields, name, totalBudget });
    }
  }

  async function confirmRemoval(project: ProjectOverview) {
    const isConfirmed = await showDialog({
      title: 'Delete this project?',
      message:
        project.itemCount === 0
          ? `“${project.name}” will be deleted. It has no items.`
          : `“${project.name}” and its ${formatCount(project.itemCount, 'item')} will be deleted. This can't be undone.`,
      confirmLabel: 'Delete project',
      isDestructive: true,
    });
    if (isConfirmed) {
      closeSheet();
      removeProject(project.id);
    }
  }

  return (
    <Sheet
      title={overview ? 'Edit project' : 'New project'}
      isDirty={isDirty}
      footer={
        <FormActions
          canSave={canSave}
          onSave={submitProject}
          onDelete={overview && (() => void confirmRemoval(overview))}
        />
      }
    >
      <TextField
        label="Name"
        value={values.name}
        onChangeText={text => setValue('name', text)}
        error={isDirty ? nameError : undefined}
        autoFocus={!overview}
        multiline
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => budgetInputRef.current?.focus()}
      />
      <ChipField label="Type">
        {PROJECT_TYPES.map(type => (
          <Chip
            key={type}
            label={PROJECT_TYPE_LABELS[type]}
            icon={PROJECT_ICONS[type]}
            isSelected={type === values.type}
            onPress={() => setValue('type', type)}
          />
        ))}
      </ChipField>
      <AmountField
        ref={budgetInputRef}
        label="Total budget"
        value={budgetText}
        onChangeText={text => setValue('budgetText', text)}
        autoFocus={isBudgetFocused}
      />
      <DateField
        label="Date"
        value={values.date}
        onChange={date => setValue('date', date)}
        presets={DATE_PRESETS}
        today={today}
      />
    </Sheet>
  );
}
