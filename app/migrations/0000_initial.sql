CREATE TABLE `catalog_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`name_key` text NOT NULL,
	`code_key` text NOT NULL,
	`search_text` text GENERATED ALWAYS AS (name_key || ' ' || code_key) VIRTUAL,
	`category` text NOT NULL,
	`barcode_key` text,
	`pack_barcode_key` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `catalog_entries_code` ON `catalog_entries` (`code`);--> statement-breakpoint
CREATE INDEX `catalog_entries_name_key` ON `catalog_entries` (`name_key`,`code`);--> statement-breakpoint
CREATE INDEX `catalog_entries_code_key` ON `catalog_entries` (`code_key`);--> statement-breakpoint
CREATE INDEX `catalog_entries_category` ON `catalog_entries` (`category`);--> statement-breakpoint
CREATE INDEX `catalog_entries_barcode_key` ON `catalog_entries` (`barcode_key`) WHERE barcode_key is not null;--> statement-breakpoint
CREATE INDEX `catalog_entries_pack_barcode_key` ON `catalog_entries` (`pack_barcode_key`) WHERE pack_barcode_key is not null;--> statement-breakpoint
CREATE TABLE `catalog_price_scopes` (
	`id` integer PRIMARY KEY NOT NULL,
	`cache_key` text NOT NULL,
	`use_sequence` integer NOT NULL,
	`customer_code` text,
	`price_list` text,
	`discount_class` text,
	`day` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `catalog_trigrams` (
	`trigram` text PRIMARY KEY NOT NULL,
	`entry_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customer_forms` (
	`replaces_id` text PRIMARY KEY NOT NULL,
	`details` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customer_search` (
	`code` text PRIMARY KEY NOT NULL,
	`sort_name` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customer_search_name` ON `customer_search` (`sort_name`,`code`,`search_text`);--> statement-breakpoint
CREATE TABLE `agents` (
	`code` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`commission_rate` integer,
	`yearly_target` integer,
	`email` text NOT NULL,
	`phone` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attachments` (
	`item_code` text NOT NULL,
	`name` text NOT NULL,
	`hash` text NOT NULL,
	`bytes` integer NOT NULL,
	PRIMARY KEY(`item_code`, `name`)
);
--> statement-breakpoint
CREATE TABLE `commissions` (
	`agent_code` text NOT NULL,
	`doc_date` text NOT NULL,
	`doc_no` text NOT NULL,
	`rate` integer NOT NULL,
	`customer_code` text NOT NULL,
	`base` integer NOT NULL,
	`amount` integer NOT NULL,
	`paid` integer NOT NULL,
	PRIMARY KEY(`agent_code`, `doc_date`, `doc_no`, `rate`)
);
--> statement-breakpoint
CREATE TABLE `contacts` (
	`customer_code` text NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`email` text NOT NULL,
	`phone` text NOT NULL,
	PRIMARY KEY(`customer_code`, `name`, `role`)
);
--> statement-breakpoint
CREATE TABLE `customer_prices` (
	`customer_code` text NOT NULL,
	`item_code` text NOT NULL,
	`valid_from` text NOT NULL,
	`valid_to` text NOT NULL,
	`price` integer NOT NULL,
	`max_discount_pct` integer NOT NULL,
	PRIMARY KEY(`customer_code`, `item_code`, `valid_from`, `valid_to`)
);
--> statement-breakpoint
CREATE TABLE `customers` (
	`code` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`vat_number` text NOT NULL,
	`tax_code` text NOT NULL,
	`address` text NOT NULL,
	`city` text NOT NULL,
	`postcode` text NOT NULL,
	`province` text NOT NULL,
	`country` text NOT NULL,
	`email` text NOT NULL,
	`phone` text NOT NULL,
	`lat` real,
	`lng` real,
	`price_list` text NOT NULL,
	`agent_code` text NOT NULL,
	`payment_terms` text NOT NULL,
	`discount_class` text NOT NULL,
	`vat_rate` integer,
	`credit_limit` integer,
	`blocked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `discounts` (
	`customer_code` text NOT NULL,
	`discount_class` text NOT NULL,
	`item_code` text NOT NULL,
	`category` text NOT NULL,
	`valid_from` text NOT NULL,
	`valid_to` text NOT NULL,
	`discount` text NOT NULL,
	PRIMARY KEY(`customer_code`, `discount_class`, `item_code`, `category`, `valid_from`, `valid_to`)
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`customer_code` text NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`number` text NOT NULL,
	`total` integer NOT NULL,
	`pdf` text NOT NULL,
	PRIMARY KEY(`customer_code`, `date`, `type`, `number`)
);
--> statement-breakpoint
CREATE TABLE `item_images` (
	`item_code` text PRIMARY KEY NOT NULL,
	`hash` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `item_specs` (
	`item_code` text NOT NULL,
	`label` text NOT NULL,
	`value` text NOT NULL,
	`position` integer NOT NULL,
	PRIMARY KEY(`item_code`, `label`)
);
--> statement-breakpoint
CREATE TABLE `items` (
	`code` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`description` text NOT NULL,
	`category` text NOT NULL,
	`unit` text NOT NULL,
	`base_price` integer,
	`vat_rate` integer,
	`active` integer NOT NULL,
	`min_qty` integer,
	`qty_multiple` integer,
	`pack_name` text NOT NULL,
	`pack_qty` integer,
	`barcode` text NOT NULL,
	`pack_barcode` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `items_in_stock` (
	`item_code` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `new_customers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`vat_number` text NOT NULL,
	`address` text NOT NULL,
	`city` text NOT NULL,
	`postcode` text NOT NULL,
	`province` text NOT NULL,
	`country` text NOT NULL,
	`email` text NOT NULL,
	`phone` text NOT NULL,
	`price_list` text NOT NULL,
	`lat` real,
	`lng` real,
	`agent_code` text NOT NULL,
	`created_by` text NOT NULL,
	`status` text NOT NULL,
	`erp_code` text NOT NULL,
	`reason` text NOT NULL,
	`replaces_id` text NOT NULL,
	`pin_precision` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `orders` (
	`id` text PRIMARY KEY NOT NULL,
	`number` text NOT NULL,
	`date` text NOT NULL,
	`received_at` text NOT NULL,
	`customer_code` text NOT NULL,
	`new_customer_id` text NOT NULL,
	`customer_name` text NOT NULL,
	`agent_code` text NOT NULL,
	`created_by` text NOT NULL,
	`created_by_name` text NOT NULL,
	`ship_to_code` text NOT NULL,
	`delivery_date` text NOT NULL,
	`reference` text NOT NULL,
	`notes` text NOT NULL,
	`exception_reason` text NOT NULL,
	`signature` text NOT NULL,
	`total_net` integer NOT NULL,
	`total_vat` integer NOT NULL,
	`status` text NOT NULL,
	`held` integer NOT NULL,
	`holds` text NOT NULL,
	`exported` integer NOT NULL,
	`erp_number` text NOT NULL,
	`error` text NOT NULL,
	`line_count` integer NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `orders_date` ON `orders` (`date`,`received_at`);--> statement-breakpoint
CREATE INDEX `orders_customer` ON `orders` (`customer_code`,`date`,`received_at`);--> statement-breakpoint
CREATE INDEX `orders_new_customer` ON `orders` (`new_customer_id`);--> statement-breakpoint
CREATE INDEX `orders_status` ON `orders` (`status`,`date`,`received_at`,`held`,`agent_code`,`total_net`,`id`);--> statement-breakpoint
CREATE TABLE `pins` (
	`customer_code` text PRIMARY KEY NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`precision` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `price_list_rows` (
	`price_list` text NOT NULL,
	`item_code` text NOT NULL,
	`min_qty` integer NOT NULL,
	`valid_from` text NOT NULL,
	`valid_to` text NOT NULL,
	`price` integer NOT NULL,
	PRIMARY KEY(`price_list`, `item_code`, `min_qty`, `valid_from`, `valid_to`)
);
--> statement-breakpoint
CREATE TABLE `price_lists` (
	`code` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `receivables` (
	`customer_code` text NOT NULL,
	`doc_no` text NOT NULL,
	`doc_date` text NOT NULL,
	`due_date` text NOT NULL,
	`amount` integer NOT NULL,
	`paid` integer NOT NULL,
	PRIMARY KEY(`customer_code`, `doc_date`, `doc_no`, `due_date`)
);
--> statement-breakpoint
CREATE INDEX `receivables_open` ON `receivables` (`customer_code`,`due_date`,`amount`,`paid`) WHERE amount <> paid;--> statement-breakpoint
CREATE TABLE `sales_lines` (
	`date` text NOT NULL,
	`id` integer NOT NULL,
	`customer_code` text NOT NULL,
	`agent_code` text NOT NULL,
	`doc_no` text NOT NULL,
	`item_code` text NOT NULL,
	`qty` integer,
	`unit_price` integer,
	`discount` text NOT NULL,
	`amount` integer NOT NULL,
	PRIMARY KEY(`date`, `id`)
);
--> statement-breakpoint
CREATE INDEX `sales_lines_customer` ON `sales_lines` (`customer_code`,`date`,`agent_code`,`amount`);--> statement-breakpoint
CREATE INDEX `sales_lines_item` ON `sales_lines` (`item_code`,`date`,`agent_code`,`customer_code`,`amount`);--> statement-breakpoint
CREATE TABLE `ship_tos` (
	`customer_code` text NOT NULL,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`address` text NOT NULL,
	`city` text NOT NULL,
	`postcode` text NOT NULL,
	`province` text NOT NULL,
	`country` text NOT NULL,
	`lat` real,
	`lng` real,
	PRIMARY KEY(`customer_code`, `code`)
);
--> statement-breakpoint
CREATE TABLE `stock` (
	`item_code` text NOT NULL,
	`warehouse_code` text NOT NULL,
	`on_hand` integer NOT NULL,
	`backordered` integer NOT NULL,
	`incoming` integer NOT NULL,
	`incoming_date` text NOT NULL,
	PRIMARY KEY(`item_code`, `warehouse_code`)
);
--> statement-breakpoint
CREATE TABLE `tours` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`created_by` text NOT NULL,
	`created_by_name` text NOT NULL,
	`revision` integer NOT NULL,
	`stops` text NOT NULL,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tours_date` ON `tours` (`date`);--> statement-breakpoint
CREATE TABLE `warehouses` (
	`code` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cached_documents` (
	`customer_code` text NOT NULL,
	`date` text NOT NULL,
	`type` text NOT NULL,
	`number` text NOT NULL,
	`total` integer NOT NULL,
	`pdf` text NOT NULL,
	`file_name` text NOT NULL,
	PRIMARY KEY(`customer_code`, `date`, `type`, `number`)
);
--> statement-breakpoint
CREATE TABLE `draft_lines` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`draft_id` text NOT NULL,
	`total` integer NOT NULL,
	`item_code` text NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`vat_rate` integer NOT NULL,
	`kind` text NOT NULL,
	`qty` integer NOT NULL,
	`unit_price` integer NOT NULL,
	`discount` text NOT NULL,
	`price_overridden` integer NOT NULL,
	`discount_overridden` integer NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `draft_lines_draft` ON `draft_lines` (`draft_id`);--> statement-breakpoint
CREATE INDEX `draft_lines_item` ON `draft_lines` (`draft_id`,`item_code`);--> statement-breakpoint
CREATE INDEX `draft_lines_totals` ON `draft_lines` (`draft_id`,`vat_rate`,`total`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_code` text NOT NULL,
	`new_customer_id` text NOT NULL,
	`customer_name` text NOT NULL,
	`revision` integer NOT NULL,
	`date` text NOT NULL,
	`pending_take_back_id` text DEFAULT '' NOT NULL,
	`ship_to_code` text NOT NULL,
	`delivery_date` text NOT NULL,
	`reference` text NOT NULL,
	`notes` text NOT NULL,
	`exception_reason` text NOT NULL,
	`signature` text NOT NULL,
	`changes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `facts` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `daily_turnover` (
	`date` text NOT NULL,
	`agent_code` text NOT NULL,
	`amount` integer NOT NULL,
	PRIMARY KEY(`date`, `agent_code`)
);
--> statement-breakpoint
CREATE TABLE `last_purchases` (
	`customer_code` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `last_purchases_date` ON `last_purchases` (`date`);--> statement-breakpoint
CREATE TABLE `ranking_ranges` (
	`first_day` text NOT NULL,
	`last_day` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rankings` (
	`first_day` text NOT NULL,
	`dimension` text NOT NULL,
	`scope` text NOT NULL,
	`code` text NOT NULL,
	`amount` integer NOT NULL,
	PRIMARY KEY(`first_day`, `dimension`, `scope`, `code`)
);
--> statement-breakpoint
CREATE INDEX `rankings_amount` ON `rankings` (`first_day`,`dimension`,`scope`,`amount`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`depends_on` text DEFAULT '' NOT NULL,
	`state` text DEFAULT 'queued' NOT NULL,
	`first_tried_in` text,
	`failures` integer DEFAULT 0 NOT NULL,
	`queued_at` text NOT NULL,
	`kept_since` text,
	`refusal` text,
	`reply` text,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_state` ON `outbox` (`state`,`kept_since`);--> statement-breakpoint
CREATE INDEX `outbox_id` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_kind` ON `outbox` (`kind`,`id`);--> statement-breakpoint
CREATE TABLE `pull_steps` (
	`seq` integer PRIMARY KEY NOT NULL,
	`step` text NOT NULL,
	`record` text NOT NULL,
	`line` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tour_customers` (
	`customer_ref` text NOT NULL,
	`tour_id` text NOT NULL,
	PRIMARY KEY(`customer_ref`, `tour_id`)
);
