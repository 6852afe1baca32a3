/** Names a TinyBase table and carries its row type. Cells hold JSON values; use null, not undefined. */
export interface TableDefinition<Row extends { id: string }> {
  name: string;
  /** Never set; it only carries the type. */
  rowType?: Row;
}

export function defineTable<Row extends { id: string }>(name: string): TableDefinition<Row> {
  return { name };
}

/** Names a TinyBase value and gives its default. */
export interface SettingDefinition<Value> {
  name: string;
  defaultValue: Value;
}

export function defineSetting<Value>(name: string, defaultValue: Value): SettingDefinition<Value> {
  return { name, defaultValue };
}
