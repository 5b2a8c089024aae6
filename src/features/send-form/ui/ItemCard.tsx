import {useController} from 'react-hook-form';
import {PRODUCT_TYPES, SIZE_CLASSES} from '@domain/sending/types';
import {Card} from '@/components/ui/Card';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {PRODUCT_APPEARANCE} from '@/entities/submission/model/appearance';
import {useTariff} from '@/entities/submission/model/tariff';
import type {SendFormValues} from '@/entities/submission/model/unsentForms';
import {Field} from '@/shared/form/Field';

const PRODUCTS = PRODUCT_TYPES.map(value => ({
  value,
  label: PRODUCT_APPEARANCE[value].label,
}));

// The zero-width space lets large text wrap between numbers, not inside one.
const formatDimensions = (dimensionsCm: number[]) =>
  `${dimensionsCm.join('×\u200B')} cm`;

export function ItemCard() {
  const {field: product} = useController<SendFormValues, 'productType'>({
    name: 'productType',
    rules: {deps: 'weightGrams'},
  });
  const {field: size} = useController<SendFormValues, 'sizeClass'>({
    name: 'sizeClass',
  });
  const sizes = useTariff()?.products[product.value].sizes;

  return (
    <Card title="What are you sending?">
      <SegmentedControl
        label="Product"
        options={PRODUCTS}
        value={product.value}
        onChange={product.onChange}
      />
      <Field
        name="weightGrams"
        label="Weight in grams"
        inputMode="numeric"
        autoComplete="off"
        nextField="recipient.name"
      />
      <SegmentedControl
        label="Size"
        options={SIZE_CLASSES.map(value => ({
          value,
          label: value,
          detail: sizes && formatDimensions(sizes[value].dimensionsCm),
        }))}
        value={size.value}
        onChange={size.onChange}
      />
    </Card>
  );
}
