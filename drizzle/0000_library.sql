CREATE TABLE `draft_files` (
	`path` text NOT NULL,
	`draft_id` text NOT NULL,
	`bytes` integer NOT NULL,
	PRIMARY KEY(`path`, `draft_id`),
	FOREIGN KEY (`draft_id`) REFERENCES `drafts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text,
	`rich_text` text NOT NULL,
	`feed_ids` text NOT NULL,
	`media` text NOT NULL,
	`links` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `feeds` (
	`id` text PRIMARY KEY NOT NULL,
	`is_home` integer DEFAULT false NOT NULL,
	`is_awaited` integer DEFAULT false NOT NULL,
	`local_folder_bookmark` text,
	`local_folder_name` text,
	`name` text NOT NULL,
	`kinds` text NOT NULL,
	`sort_field` text NOT NULL,
	`sort_dir` text NOT NULL,
	`hidden_from_home` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`locked` integer DEFAULT false NOT NULL,
	`lock_claims` text DEFAULT '[]' NOT NULL,
	`lock_updated_at` integer NOT NULL,
	`position` integer NOT NULL,
	`position_updated_at` integer NOT NULL,
	`deleted_at` integer,
	`deletion_updated_at` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `membership_removals` (
	`item_id` text NOT NULL,
	`feed_id` text NOT NULL,
	`removed_at` integer NOT NULL,
	PRIMARY KEY(`item_id`, `feed_id`),
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`feed_id`) REFERENCES `feeds`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `memberships` (
	`item_id` text NOT NULL,
	`feed_id` text NOT NULL,
	`added_at` integer NOT NULL,
	`kind` text NOT NULL,
	`saved_at` integer NOT NULL,
	`posted_at` integer,
	PRIMARY KEY(`item_id`, `feed_id`),
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`feed_id`) REFERENCES `feeds`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `memberships_by_saved` ON `memberships` (`feed_id`,`saved_at`,`item_id`,`kind`);--> statement-breakpoint
CREATE INDEX `memberships_by_posted` ON `memberships` (`feed_id`,`posted_at`,`saved_at`,`item_id`,`kind`);--> statement-breakpoint
CREATE TABLE `import_batches` (
	`id` integer PRIMARY KEY NOT NULL,
	`import_id` text NOT NULL,
	`new_links` integer NOT NULL,
	`links` text NOT NULL,
	FOREIGN KEY (`import_id`) REFERENCES `imports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `imports` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL,
	`state` text NOT NULL,
	`media_mode` text NOT NULL,
	`links` integer NOT NULL,
	`duplicates` integer NOT NULL,
	`skipped` integer NOT NULL,
	`over_limit` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `articles` (
	`item_id` text PRIMARY KEY NOT NULL,
	`word_count` integer NOT NULL,
	`site_name` text,
	`snapshot_html_path` text,
	`text` text NOT NULL,
	`clean_html` text NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `former_urls` (
	`url` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `former_urls_by_item` ON `former_urls` (`item_id`);--> statement-breakpoint
CREATE TABLE `item_files` (
	`path` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`bytes` integer NOT NULL,
	`remote_url` text,
	`is_on_device` integer DEFAULT true NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `item_files_by_item` ON `item_files` (`item_id`,`is_on_device`);--> statement-breakpoint
CREATE TABLE `items` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`bytes` integer DEFAULT 0 NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`saved_at` integer NOT NULL,
	`posted_at` integer,
	`source_url` text,
	`canonical_url` text,
	`platform` text NOT NULL,
	`media_mode` text NOT NULL,
	`title` text,
	`text` text,
	`rich_text` text,
	`is_right_to_left` integer DEFAULT false NOT NULL,
	`content_warning` text,
	`author_name` text,
	`author_handle` text,
	`author_avatar_path` text,
	`quoted_item` text,
	`links` text,
	`counts` text,
	`thumbnail_path` text,
	`embed_html` text,
	`duration_sec` real,
	`deep_link` text,
	`is_carousel` integer DEFAULT false NOT NULL,
	`error` text,
	`updated_at` integer NOT NULL,
	`read_at` integer,
	`progress` real DEFAULT 0 NOT NULL,
	`reading_updated_at` integer DEFAULT 0 NOT NULL,
	`deleted_at` integer,
	`deletion_updated_at` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `items_id_unique` ON `items` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `items_canonical_url_unique` ON `items` (`canonical_url`);--> statement-breakpoint
CREATE INDEX `items_by_saved` ON `items` (`saved_at`,`id`,`kind`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `items_by_posted` ON `items` (`posted_at`,`saved_at`,`id`,`kind`) WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX `items_unread` ON `items` (`read_at`,`saved_at`,`id`) WHERE deleted_at is null and read_at is null;--> statement-breakpoint
CREATE INDEX `items_troubled` ON `items` (`saved_at`,`id`) WHERE deleted_at is null and status in ('partial', 'failed');--> statement-breakpoint
CREATE INDEX `items_deleted` ON `items` (`deleted_at`,`id`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `items_by_bytes` ON `items` (`bytes`,`kind`,`id`);--> statement-breakpoint
CREATE TABLE `media_assets` (
	`item_id` text NOT NULL,
	`order` integer NOT NULL,
	`id` text NOT NULL,
	`type` text NOT NULL,
	`remote_url` text,
	`local_path` text,
	`poster_path` text,
	`width` integer,
	`height` integer,
	`duration_sec` real,
	`alt` text,
	`sync_enabled` integer DEFAULT true NOT NULL,
	PRIMARY KEY(`item_id`, `order`),
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted_at` integer NOT NULL,
	`merged_into` text
);
--> statement-breakpoint
CREATE TABLE `untidy_folders` (
	`folder` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fetch_jobs` (
	`item_id` text PRIMARY KEY NOT NULL,
	`host` text NOT NULL,
	`import_id` text,
	`is_paused` integer DEFAULT false NOT NULL,
	`due_at` integer,
	`failures` integer DEFAULT 0 NOT NULL,
	`last_failure` text,
	`is_running` integer DEFAULT false NOT NULL,
	`crashes` integer DEFAULT 0 NOT NULL,
	`is_follow_up` integer DEFAULT false NOT NULL,
	`fallback_status` text NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `fetch_jobs_in_turn` ON `fetch_jobs` (`is_paused`,`import_id`,`due_at`);--> statement-breakpoint
CREATE TABLE `settings` (
	`default_media_mode` text DEFAULT 'full' NOT NULL,
	`sync_enabled` integer DEFAULT false NOT NULL,
	`sync_media` integer DEFAULT false NOT NULL,
	`last_sync_at` integer
);
--> statement-breakpoint
CREATE TABLE `extended_copies` (
	`item_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sync_attempts` (
	`batch_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_batches` (
	`id` text PRIMARY KEY NOT NULL,
	`current_weight` integer DEFAULT 0 NOT NULL,
	`holds_purged` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_entries` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`batch_id` text NOT NULL,
	`weight` integer NOT NULL,
	`is_tombstone` integer DEFAULT false NOT NULL,
	`is_current` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`kind`, `id`, `batch_id`),
	FOREIGN KEY (`batch_id`) REFERENCES `sync_batches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sync_entries_by_batch` ON `sync_entries` (`batch_id`);--> statement-breakpoint
CREATE TABLE `sync_files` (
	`path` text PRIMARY KEY NOT NULL,
	`is_stored` integer DEFAULT false NOT NULL,
	`is_released` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sync_files_by_state` ON `sync_files` (`is_released`,`is_stored`,`path`);--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`revision` integer DEFAULT 1 NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`device_id` text NOT NULL,
	`place` text
);
