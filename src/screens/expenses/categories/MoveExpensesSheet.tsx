import { useState } from 'react';
import Button from '../../../components/controls/Button';
import AppText from '../../../components/display/AppText';
import ChipField from '../../../components/fields/ChipField';
import { useCloseSheet } from '../../../components/overlays/OverlayContext';
import Sheet from '../../../components/overlays/Sheet';
import { removeRecord } from '../../../utils/records';
import CategoryChip from './CategoryChip';
import { useStyledCategories } from './useStyledCategories';

interface MoveExpensesSheetProps {
  /** The category to delete. */
  categoryId: string;
  message: string;
  onConfirm: (targetId: string) => void;
}

export default function MoveExpensesSheet({
  categoryId,
  message,
  onConfirm,
}: MoveExpensesSheetProps) {
  const closeSheet = useCloseSheet();
  const targets = removeRecord(useStyledCategories(), categoryId);
  const [targetId, setTargetId] = useState<string>();

  function confirmMove() {
    if (targetId !== undefined) {
      closeSheet();
      onConfirm(targetId);
    }
  }

  return (
    <Sheet
      title="Move its expenses first"
      footer={
        <Button
          label="Move and delete"
          variant="dangerFilled"
          isDisabled={targetId === undefined}
          onPress={confirmMove}
        />
      }
    >
      <AppText color="onSurfaceVariant">{message}</AppText>
      <ChipField label="Move to">
        {targets.map(target => (
          <CategoryChip
            key={target.id}
            category={target}
            isSelected={target.id === targetId}
            onPress={() => setTargetId(target.id)}
          />
        ))}
      </ChipField>
    </Sheet>
  );
}
