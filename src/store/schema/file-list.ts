import { defineSetting } from '../definitions';

export interface SortOrder {
  key: 'name' | 'date' | 'size';
  isAscending: boolean;
}

export const sortOrderSetting = defineSetting<SortOrder>('sortOrder', {
  key: 'name',
  isAscending: true,
});
