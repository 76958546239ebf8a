export { Avatar } from './base/Avatar.js';
export { CountBadge, formatBadgeCount } from './base/CountBadge.js';
export { getInitials } from './base/getInitials.js';
export { Icon } from './base/Icon.js';
export { joinDetails } from './base/joinDetails.js';
export { Logo } from './base/Logo.js';
export { StatusPill } from './base/StatusPill.js';
export { Text } from './base/Text.js';
export { Touchable } from './base/Touchable.js';

export { ActionTiles } from './buttons/ActionTiles.js';
export { Button } from './buttons/Button.js';
export { ButtonRow } from './buttons/ButtonRow.js';
export { HeaderAction } from './buttons/HeaderAction.js';
export { IconButton } from './buttons/IconButton.js';
export { LinkButton } from './buttons/LinkButton.js';

export { DataList } from './data/DataList.js';
export { KeyValueList, KeyValueRow } from './data/KeyValueRow.js';
export { ListRow } from './data/ListRow.js';
export { Stat, StatTiles } from './data/StatTiles.js';
export { Table } from './data/Table.js';
export { Timeline } from './data/Timeline.js';
export { TitleLine } from './data/TitleLine.js';
export { TwoLineCell } from './data/TwoLineCell.js';
export { useTableColumns } from './data/useTableColumns.js';

export { CustomerCard } from './domain/CustomerCard.js';
export { CustomerPicker } from './domain/CustomerPicker.js';
export { MissingRecordScreen } from './domain/MissingRecordScreen.js';
export { ProductField, ProductPicker } from './domain/ProductPicker.js';
export { CaseStatusPill, FlagPills, InvoiceStatusPill, OrderStatusPill, SyncStatePill } from './domain/statusPills.js';
export { useCustomerOptions } from './domain/useCustomerOptions.js';

export { Banner } from './feedback/Banner.js';
export { EmptyState } from './feedback/EmptyState.js';
export { ErrorBoundary } from './feedback/ErrorBoundary.js';
export { ErrorState } from './feedback/ErrorState.js';
export { getErrorMessage, isNetworkError } from './feedback/getErrorMessage.js';
export { ProgressBar } from './feedback/ProgressBar.js';
export { SkeletonList } from './feedback/Skeleton.js';

export * from './forms/boundFields.js';
export { Form, FormError, useFormField } from './forms/Form.js';
export { FormScreen } from './forms/FormScreen.js';
export { useAppForm } from './forms/useAppForm.js';

export { Checkbox } from './inputs/Checkbox.js';
export { DateField } from './inputs/DateField.js';
export { DateRangeField } from './inputs/DateRangeField.js';
export { DateRangeFilter } from './inputs/DateRangeFilter.js';
export { getPresetRange } from './inputs/dateRanges.js';
export { Field } from './inputs/Field.js';
export { FilterBar } from './inputs/FilterBar.js';
export { FilterPills } from './inputs/FilterPills.js';
export { MoneyField, NumberField } from './inputs/NumberField.js';
export { PickerField } from './inputs/PickerField.js';
export { SearchField } from './inputs/SearchField.js';
export { SelectField } from './inputs/SelectField.js';
export { Stepper } from './inputs/Stepper.js';
export { TextField } from './inputs/TextField.js';
export { SwitchRow, Toggle } from './inputs/Toggle.js';

export { Card, Divider, ListCard } from './layout/Card.js';
export { Screen } from './layout/Screen.js';
export { Section } from './layout/Section.js';
export { Columns, FieldRow, Row, Stack } from './layout/Stack.js';

export { ActionSheet } from './overlays/ActionSheet.js';
export { DialogProvider } from './overlays/DialogProvider.js';
export { OptionRow } from './overlays/OptionRow.js';
export { OptionSheet } from './overlays/OptionSheet.js';
export { Sheet } from './overlays/Sheet.js';
export { ToastProvider } from './overlays/ToastProvider.js';
