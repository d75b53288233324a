export * from './model/useQuickAddLine';
export * from './ui/QuickAddChips';
export * from './ui/QuickAddField';
