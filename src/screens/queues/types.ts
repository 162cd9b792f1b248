export type ListName = 'queues' | 'services' | 'servicePoints';

export interface CatalogItem {
  id: string;
  name: string;
}

export interface EditorProps<Item> {
  /** Undefined for a new item. */
  item: Item | undefined;
  onClose(): void;
}

/** What calling an RTK Query mutation returns. */
export interface MutationCall {
  unwrap(): Promise<unknown>;
}
