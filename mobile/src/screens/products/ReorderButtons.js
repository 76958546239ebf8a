import { IconButton } from '../../components/index.js';

/** Moves `items[index]` up or down. `onReorder` receives the reordered copy. */
export function ReorderButtons({ name, items, index, onReorder }) {
  function moveTo(targetIndex) {
    const reordered = [...items];
    [reordered[index], reordered[targetIndex]] = [items[targetIndex], items[index]];
    return onReorder(reordered);
  }
  return (
    <>
      <IconButton
        icon="arrow-up"
        size={20}
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        size={20}
        label={`Move ${name} down`}
        disabled={index === items.length - 1}
        onPress={() => moveTo(index + 1)}
      />
    </>
  );
}
