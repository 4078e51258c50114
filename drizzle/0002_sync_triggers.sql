INSERT INTO sync_state (device_id) VALUES (lower(hex(randomblob(8))));
--> statement-breakpoint
CREATE INDEX tombstones_by_survivor ON tombstones (merged_into) WHERE merged_into IS NOT NULL;
--> statement-breakpoint
CREATE INDEX item_files_elsewhere ON item_files (path) WHERE NOT is_on_device;
--> statement-breakpoint
-- The queue is kept while sync is off too. That costs one small row a record, and turning sync on
-- then needs no search for what changed.
CREATE TRIGGER queue_new_item AFTER INSERT ON items BEGIN
  INSERT INTO sync_queue (kind, id) VALUES ('item', new.id)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER queue_changed_item
AFTER UPDATE OF updated_at, reading_updated_at, deletion_updated_at ON items BEGIN
  INSERT INTO sync_queue (kind, id) VALUES ('item', new.id)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER queue_membership AFTER INSERT ON memberships BEGIN
  INSERT INTO sync_queue (kind, id) VALUES ('item', new.item_id)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER queue_membership_removal AFTER INSERT ON membership_removals BEGIN
  INSERT INTO sync_queue (kind, id) VALUES ('item', new.item_id)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER queue_new_tombstone AFTER INSERT ON tombstones BEGIN
  INSERT INTO sync_queue (kind, id) VALUES ('item', new.id)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
  INSERT INTO sync_queue (kind, id) VALUES ('item', coalesce(new.merged_into, new.id))
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER queue_changed_tombstone AFTER UPDATE ON tombstones BEGIN
  INSERT INTO sync_queue (kind, id) VALUES ('item', new.id)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
  INSERT INTO sync_queue (kind, id) VALUES ('item', coalesce(new.merged_into, new.id))
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER queue_new_feed AFTER INSERT ON feeds
WHEN new.local_folder_bookmark IS NULL AND NOT new.is_awaited BEGIN
  INSERT INTO sync_queue (kind, id) VALUES ('feed', new.id)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER queue_changed_feed AFTER UPDATE ON feeds
WHEN new.local_folder_bookmark IS NULL AND NOT new.is_awaited BEGIN
  INSERT INTO sync_queue (kind, id) VALUES ('feed', new.id)
  ON CONFLICT DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER weigh_new_entry AFTER INSERT ON sync_entries WHEN new.is_current BEGIN
  UPDATE sync_batches SET current_weight = current_weight + new.weight WHERE id = new.batch_id;
END;
--> statement-breakpoint
CREATE TRIGGER weigh_superseded_entry AFTER UPDATE OF is_current ON sync_entries
WHEN old.is_current AND NOT new.is_current BEGIN
  UPDATE sync_batches SET current_weight = current_weight - old.weight WHERE id = old.batch_id;
END;
--> statement-breakpoint
-- Replacing a copy deletes its files' rows and inserts them again, which takes the release back.
CREATE TRIGGER offer_new_file AFTER INSERT ON item_files BEGIN
  INSERT INTO sync_files (path) VALUES (new.path) ON CONFLICT DO UPDATE SET is_released = false;
  DELETE FROM sync_files WHERE path = new.path AND NOT new.is_on_device;
END;
--> statement-breakpoint
CREATE TRIGGER offer_arrived_file AFTER UPDATE OF is_on_device ON item_files WHEN new.is_on_device BEGIN
  INSERT INTO sync_files (path) VALUES (new.path) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER withdraw_file AFTER DELETE ON item_files BEGIN
  INSERT INTO sync_files (path, is_released) VALUES (old.path, true)
  ON CONFLICT DO UPDATE SET is_released = true;
END;
--> statement-breakpoint
CREATE TRIGGER note_extended_copy AFTER UPDATE OF status ON items
WHEN old.status = 'saved' AND new.status = 'partial' BEGIN
  INSERT INTO extended_copies (item_id) VALUES (new.id) ON CONFLICT DO NOTHING;
END;
