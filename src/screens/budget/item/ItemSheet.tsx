import { useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import styled from 'styled-components/native';
import Button from '../../../components/controls/Button';
import TextField from '../../../components/fields/TextField';
import ButtonRow from '../../../components/layout/ButtonRow';
import FormActions from '../../../components/overlays/FormActions';
import {
  useCloseSheet,
  useOverlays,
} from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import { useStoreApi } from '../../../context/StoreContext';
import { getItemTextError } from '../../../domain/budget/itemForm';
import type { BudgetItem } from '../../../domain/budget/schemas';
import { useLayout } from '../../../theme/useLayout';
import { findRecord } from '../../../utils/records';
import { formatCount } from '../../../utils/text';
import CategoryField from './CategoryField';
import ItemAmountFields from './ItemAmountFields';
import PaidField from './PaidField';
import PaymentSchedule from './PaymentSchedule';
import { useItemForm, type ItemFormOptions } from './useItemForm';

/** Below this `textWidth`, "Save and add another" no longer fits beside Save. */
const MIN_TWO_BUTTON_TEXT_WIDTH = 310;

export default function ItemSheet(options: ItemFormOptions) {
  const { item } = options;
  const store = useStoreApi();
  const closeSheet = useCloseSheet();
  const { showToast, showUndoToast } = useOverlays();
  const hasTwoButtonFooter = useLayout().textWidth >= MIN_TWO_BUTTON_TEXT_WIDTH;
  const nameInputRef = useRef<TextInputInstance>(null);
  const { form, canSave, saveItem, startNextItem } = useItemForm(options);
  const { values, setValue, isDirty } = form;

  function saveAndClose() {
    closeSheet();
    saveItem();
  }

  function saveAndContinue() {
    saveItem();
    startNextItem();
    showToast('Item saved');
    nameInputRef.current?.focus();
  }

  function removeItem(removedItem: BudgetItem) {
    const { budgetItems, removeBudgetItem, saveBudgetItem } = store.getState();
    if (!findRecord(budgetItems, removedItem.id)) {
      return;
    }
    closeSheet();
    removeBudgetItem(removedItem.id);
    showUndoToast({
      groupKey: 'budgetItemRemoval',
      formatMessage: count =>
        `${count === 1 ? 'Item' : formatCount(count, 'item')} deleted`,
      undo: () => saveBudgetItem(removedItem),
    });
  }

  const actions = (
    <FormActions
      canSave={canSave}
      onSave={saveAndClose}
      onDelete={item && (() => removeItem(item))}
    />
  );
  const continueButton = !item && (
    <Button
      label="Save and add another"
      variant="tonal"
      isCompact
      isDisabled={!canSave}
      onPress={saveAndContinue}
    />
  );

  return (
    <Sheet
      title={item ? 'Edit item' : 'New item'}
      isDirty={isDirty}
      footer={
        <ButtonRow>
          {hasTwoButtonFooter && continueButton}
          <MainActions>{actions}</MainActions>
        </ButtonRow>
      }
    >
      <TextField
        ref={nameInputRef}
        label="Name"
        value={values.name}
        onChangeText={name => setValue('name', name)}
        error={isDirty ? getItemTextError('name', values.name) : undefined}
        autoFocus={!item}
        // The name wraps so that all of it shows; Enter still ends the input.
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      <CategoryField
        projectId={values.projectId}
        value={values.category}
        onChange={category => setValue('category', category)}
      />
      <ItemAmountFields key={values.id} form={form} />
      <PaidField form={form} />
      <PaymentSchedule form={form} />
      <TextField
        label="Note"
        placeholder="Optional"
        value={values.note}
        onChangeText={note => setValue('note', note)}
        error={getItemTextError('note', values.note)}
        multiline
      />
      {!hasTwoButtonFooter && continueButton}
    </Sheet>
  );
}

const MainActions = styled.View`
  flex: 1;
`;
