export const BACKUP_STATEMENTS = [
  // The backup reminder reads one settings column instead of scanning stops and entries.
  `create trigger stops_insert_unsaved after insert on stops begin
    update settings set unsaved_content_since = new.created_at where unsaved_content_since is null;
  end`,
  `create trigger entries_insert_unsaved after insert on entries begin
    update settings set unsaved_content_since = new.created_at where unsaved_content_since is null;
  end`,
  `create trigger entries_update_unsaved after update of text on entries begin
    update settings set unsaved_content_since = new.updated_at where unsaved_content_since is null;
  end`,
];
