import { formatCount } from '@roadtill/core';
import {
  Banner,
  DataList,
  EmptyState,
  IconButton,
  joinDetails,
  ListRow,
  ProductPicker,
  Section,
  useFormField,
} from '../../components/index.js';
import { useDisclosure } from '../../hooks/index.js';
import { useRecord } from '../../store/index.js';
import { ReorderButtons } from './ReorderButtons.js';

function MemberRow({ productIds, index, onReorder, onRemove }) {
  const { name = 'Unknown product', sku, active } = useRecord('products', productIds[index]) ?? {};
  const controls = (
    <>
      <ReorderButtons name={name} items={productIds} index={index} onReorder={onReorder} />
      <IconButton icon="close" size={20} tone="secondary" label={`Remove ${name}`} onPress={onRemove} />
    </>
  );
  return <ListRow title={name} subtitle={joinDetails(sku, !active && 'Not for sale')} trailing={controls} />;
}

/** Edits the form's `productIds`. `header` scrolls above the list. */
export function GroupMemberList({ header }) {
  const picker = useDisclosure();
  const { value: productIds, onChange, error } = useFormField('productIds');
  const hasMembers = productIds.length > 0;
  const addAction = { title: 'Add products', onPress: picker.open };
  const toggleProduct = (id) =>
    onChange(productIds.includes(id) ? productIds.filter((other) => other !== id) : [...productIds, id]);

  return (
    <>
      <DataList
        data={productIds}
        keyExtractor={(id) => id}
        renderRow={(id, index) => (
          <MemberRow productIds={productIds} index={index} onReorder={onChange} onRemove={() => toggleProduct(id)} />
        )}
        header={
          <>
            {header}
            {error && <Banner tone="danger" message={error} />}
            {hasMembers && <Section title={formatCount(productIds.length, 'product')} action={addAction} />}
          </>
        }
        empty={
          <EmptyState
            icon="pricetags"
            title="No products in this group"
            message="Reps see them in the order you set here."
            action={{ ...addAction, icon: 'add', kind: 'secondary' }}
          />
        }
      />
      <ProductPicker
        title="Products in this group"
        isOpen={picker.isOpen}
        selectedIds={productIds}
        onSelect={({ id }) => toggleProduct(id)}
        onClose={picker.close}
      />
    </>
  );
}
