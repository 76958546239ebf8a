import { View } from 'react-native';
import { ListCard, OptionRow, Section, Text } from '../../components/index.js';

export function QuestionSection({ question, showsError, onAnswer }) {
  const { title, message, options, value } = question;
  return (
    <Section title={title} description={message}>
      <View role="radiogroup" aria-label={title}>
        <ListCard>
          {options.map((option) => (
            <OptionRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => onAnswer(question, option.value)}
            />
          ))}
        </ListCard>
      </View>
      {showsError && value === null && (
        <Text role="alert" variant="captionStrong" tone="danger">
          Choose an answer to continue.
        </Text>
      )}
    </Section>
  );
}
