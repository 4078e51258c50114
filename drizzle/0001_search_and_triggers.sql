-- The index holds no text of its own. Its rowid is items.seq.
CREATE VIRTUAL TABLE search USING fts5(
  kind, heading, body,
  content = '', contentless_delete = 1, prefix = '3 4',
  tokenize = "unicode61 remove_diacritics 0 categories 'L* N* M* So'"
);
--> statement-breakpoint
CREATE TRIGGER unindex_item AFTER DELETE ON items BEGIN
  DELETE FROM search WHERE rowid = old.seq;
END;
--> statement-breakpoint
CREATE TRIGGER copy_sort_keys AFTER UPDATE OF kind, saved_at, posted_at ON items BEGIN
  UPDATE memberships SET kind = new.kind, saved_at = new.saved_at, posted_at = new.posted_at
  WHERE item_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER count_new_file AFTER INSERT ON item_files WHEN new.is_on_device BEGIN
  UPDATE items SET bytes = bytes + new.bytes WHERE id = new.item_id;
END;
--> statement-breakpoint
CREATE TRIGGER count_changed_file AFTER UPDATE OF bytes, is_on_device ON item_files BEGIN
  UPDATE items SET bytes = bytes + new.bytes * new.is_on_device - old.bytes * old.is_on_device
  WHERE id = new.item_id;
END;
--> statement-breakpoint
CREATE TRIGGER release_file AFTER DELETE ON item_files WHEN old.is_on_device BEGIN
  UPDATE items SET bytes = bytes - old.bytes WHERE id = old.item_id;
  -- Trimming every character but "/" from the right leaves the folder and its slash.
  INSERT INTO untidy_folders (folder)
  VALUES (rtrim(rtrim(old.path, replace(old.path, '/', '')), '/'))
  ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
INSERT INTO settings DEFAULT VALUES;
--> statement-breakpoint
INSERT INTO feeds (
  id, is_home, name, kinds, sort_field, sort_dir,
  position, updated_at, lock_updated_at, position_updated_at
) VALUES (
  'home', 1, 'Home', '["post","profile","video","article","ownPost","link","episode"]', 'savedAt', 'desc',
  0, 0, 0, 0
);
