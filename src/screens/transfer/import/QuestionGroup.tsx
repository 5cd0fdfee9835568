import styled from 'styled-components/native';
import ListRow from '../../../components/controls/ListRow';
import AppText from '../../../components/display/AppText';
import DividedGroup from '../../../components/layout/DividedGroup';
import type {
  FileConventions,
  ImportQuestion,
} from '../../../domain/transfer/expenses/conventions';
import { spacing } from '../../../theme/tokens';

interface QuestionGroupProps {
  question: ImportQuestion;
  answers: Partial<FileConventions>;
  onAnswer: (answer: Partial<FileConventions>) => void;
}

export default function QuestionGroup({
  question: { convention, prompt, options },
  answers,
  onAnswer,
}: QuestionGroupProps) {
  return (
    <Container>
      <AppText role="heading" variant="itemTitle">
        {prompt}
      </AppText>
      <DividedGroup role="radiogroup" aria-label={prompt}>
        {options.map(({ label, example, answer }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={example}
            isChecked={answer[convention] === answers[convention]}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </DividedGroup>
    </Container>
  );
}

const Container = styled.View`
  gap: ${spacing.sm}px;
`;
