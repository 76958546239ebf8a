import { formatCount } from '@roadtill/core';
import { Button, Card, ProgressBar, Screen, Text } from '../../components/index.js';

const ACTION_TEXTS = {
  preview: { heading: 'Checking the rows', note: 'Nothing is saved yet.' },
  apply: { heading: 'Importing', note: 'Keep this screen open. Reps can sell and sync meanwhile.' },
};

export function ProgressStep({ title, progress: { action, doneCount, totalCount }, onStop }) {
  const { heading, note } = ACTION_TEXTS[action];
  return (
    <Screen title={title}>
      <Card>
        <Text variant="heading">{heading}</Text>
        <ProgressBar label={heading} value={doneCount / totalCount} />
        <Text variant="amount">{`${doneCount.toLocaleString()} of ${formatCount(totalCount, 'row')}`}</Text>
        <Text variant="caption">{note}</Text>
      </Card>
      <Button kind="secondary" title="Stop" onPress={onStop} />
    </Screen>
  );
}
