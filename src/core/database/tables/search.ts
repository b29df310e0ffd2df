/** One indexed row. `id` is the rowid of its FTS5 rows, and ascends with time. */
interface SearchDocumentTable {
  id: number;
  /** 0 while the FTS5 rows are missing, until `updateSearchIndex` writes them. */
  is_indexed: 0 | 1;
}

/** Derived from the journal by triggers. The FTS5 tables are only accessed through raw SQL. */
export interface SearchTables {
  search_entries: SearchDocumentTable & { entry_id: string };
  search_places: SearchDocumentTable & { place_id: string };
}
