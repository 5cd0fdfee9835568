import styled from 'styled-components/native';
import Button from '../controls/Button';
import ButtonRow from '../layout/ButtonRow';

interface FormActionsProps {
  onSave: () => void;
  canSave: boolean;
  /** Adds a Delete button, when editing an existing record. */
  onDelete?: () => void;
}

/** The footer of a form sheet. */
export default function FormActions({
  onSave,
  canSave,
  onDelete,
}: FormActionsProps) {
  return (
    <ButtonRow>
      {onDelete && (
        <DeleteButton label="Delete" variant="danger" onPress={onDelete} />
      )}
      <SaveButton label="Save" isDisabled={!canSave} onPress={onSave} />
    </ButtonRow>
  );
}

const DeleteButton = styled(Button)`
  flex-grow: 1;
`;

const SaveButton = styled(Button)`
  flex-grow: 12;
`;
