CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"company_id" integer NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"actor_email" text NOT NULL,
	"action" text NOT NULL,
	"subject_id" text DEFAULT '' NOT NULL,
	"subject_name" text DEFAULT '' NOT NULL,
	"details" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "office_sessions" (
	"secret_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_tokens" (
	"secret_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"secret_hash" text NOT NULL,
	"signing_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"device_name" text NOT NULL,
	"order_series" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"last_sync_at" timestamp with time zone,
	"pending_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "sessions_secretHash_unique" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"key" text NOT NULL,
	"failed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" integer NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"agent_code" text NOT NULL,
	"customer_code" text NOT NULL,
	"language" text NOT NULL,
	"password_hash" text,
	"disabled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "companies_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"code" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"vat_number" text COLLATE "C" NOT NULL,
	"address" text COLLATE "C" NOT NULL,
	"city" text COLLATE "C" NOT NULL,
	"postcode" text COLLATE "C" NOT NULL,
	"province" text COLLATE "C" NOT NULL,
	"country" text COLLATE "C" NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"phone" text COLLATE "C" NOT NULL,
	"logo_hash" text COLLATE "C" NOT NULL,
	"currency" text COLLATE "C" NOT NULL,
	"time_zone" text COLLATE "C" NOT NULL,
	"default_vat_rate" numeric(7, 4) NOT NULL,
	"max_discount_pct" numeric(7, 4) NOT NULL,
	"assignable_price_lists" jsonb NOT NULL,
	"export_format" text DEFAULT 'json' NOT NULL,
	"last_import_at" timestamp with time zone,
	CONSTRAINT "companies_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "agents" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"code" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"commission_rate" numeric(7, 4),
	"yearly_target" numeric(15, 2),
	"email" text COLLATE "C" NOT NULL,
	"phone" text COLLATE "C" NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "agents_key" PRIMARY KEY("company_id","code")
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"item_code" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"hash" text COLLATE "C" NOT NULL,
	"bytes" bigint NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "attachments_key" PRIMARY KEY("company_id","item_code","name")
);
--> statement-breakpoint
CREATE TABLE "commissions" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"agent_code" text COLLATE "C" NOT NULL,
	"doc_date" text COLLATE "C" NOT NULL,
	"doc_no" text COLLATE "C" NOT NULL,
	"rate" numeric(7, 4) NOT NULL,
	"customer_code" text COLLATE "C" NOT NULL,
	"base" numeric(15, 2) NOT NULL,
	"amount" numeric(15, 2) NOT NULL,
	"paid" boolean NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "commissions_key" PRIMARY KEY("company_id","agent_code","doc_date","doc_no","rate")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"customer_code" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"role" text COLLATE "C" NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"phone" text COLLATE "C" NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "contacts_key" PRIMARY KEY("company_id","customer_code","name","role")
);
--> statement-breakpoint
CREATE TABLE "customer_prices" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"customer_code" text COLLATE "C" NOT NULL,
	"item_code" text COLLATE "C" NOT NULL,
	"valid_from" text COLLATE "C" NOT NULL,
	"valid_to" text COLLATE "C" NOT NULL,
	"price" numeric(15, 6) NOT NULL,
	"max_discount_pct" numeric(7, 4) NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "customer_prices_key" PRIMARY KEY("company_id","customer_code","item_code","valid_from","valid_to")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"code" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"vat_number" text COLLATE "C" NOT NULL,
	"tax_code" text COLLATE "C" NOT NULL,
	"address" text COLLATE "C" NOT NULL,
	"city" text COLLATE "C" NOT NULL,
	"postcode" text COLLATE "C" NOT NULL,
	"province" text COLLATE "C" NOT NULL,
	"country" text COLLATE "C" NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"phone" text COLLATE "C" NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"price_list" text COLLATE "C" NOT NULL,
	"agent_code" text COLLATE "C" NOT NULL,
	"payment_terms" text COLLATE "C" NOT NULL,
	"discount_class" text COLLATE "C" NOT NULL,
	"vat_rate" numeric(7, 4),
	"credit_limit" numeric(15, 2),
	"blocked" boolean NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "customers_key" PRIMARY KEY("company_id","code")
);
--> statement-breakpoint
CREATE TABLE "discounts" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"customer_code" text COLLATE "C" NOT NULL,
	"discount_class" text COLLATE "C" NOT NULL,
	"item_code" text COLLATE "C" NOT NULL,
	"category" text COLLATE "C" NOT NULL,
	"valid_from" text COLLATE "C" NOT NULL,
	"valid_to" text COLLATE "C" NOT NULL,
	"discount" text COLLATE "C" NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "discounts_key" PRIMARY KEY("company_id","customer_code","discount_class","item_code","category","valid_from","valid_to")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"customer_code" text COLLATE "C" NOT NULL,
	"date" text COLLATE "C" NOT NULL,
	"type" text COLLATE "C" NOT NULL,
	"number" text COLLATE "C" NOT NULL,
	"total" numeric(15, 2) NOT NULL,
	"pdf" text COLLATE "C" NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "documents_key" PRIMARY KEY("company_id","customer_code","date","type","number")
);
--> statement-breakpoint
CREATE TABLE "item_images" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"item_code" text COLLATE "C" NOT NULL,
	"hash" text COLLATE "C" NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "item_images_key" PRIMARY KEY("company_id","item_code")
);
--> statement-breakpoint
CREATE TABLE "item_specs" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"item_code" text COLLATE "C" NOT NULL,
	"label" text COLLATE "C" NOT NULL,
	"value" text COLLATE "C" NOT NULL,
	"position" bigint NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "item_specs_key" PRIMARY KEY("company_id","item_code","label")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"code" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"description" text COLLATE "C" NOT NULL,
	"category" text COLLATE "C" NOT NULL,
	"unit" text COLLATE "C" NOT NULL,
	"base_price" numeric(15, 6),
	"vat_rate" numeric(7, 4),
	"active" boolean NOT NULL,
	"min_qty" numeric(15, 3),
	"qty_multiple" numeric(15, 3),
	"pack_name" text COLLATE "C" NOT NULL,
	"pack_qty" numeric(15, 3),
	"barcode" text COLLATE "C" NOT NULL,
	"pack_barcode" text COLLATE "C" NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "items_key" PRIMARY KEY("company_id","code")
);
--> statement-breakpoint
CREATE TABLE "items_in_stock" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"item_code" text COLLATE "C" NOT NULL,
	CONSTRAINT "items_in_stock_key" PRIMARY KEY("company_id","item_code")
);
--> statement-breakpoint
CREATE TABLE "new_customers" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"vat_number" text COLLATE "C" NOT NULL,
	"address" text COLLATE "C" NOT NULL,
	"city" text COLLATE "C" NOT NULL,
	"postcode" text COLLATE "C" NOT NULL,
	"province" text COLLATE "C" NOT NULL,
	"country" text COLLATE "C" NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"phone" text COLLATE "C" NOT NULL,
	"price_list" text COLLATE "C" NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"agent_code" text COLLATE "C" NOT NULL,
	"created_by" text COLLATE "C" NOT NULL,
	"status" text COLLATE "C" NOT NULL,
	"erp_code" text COLLATE "C" NOT NULL,
	"reason" text COLLATE "C" NOT NULL,
	"replaces_id" text COLLATE "C" NOT NULL,
	"pin_precision" text COLLATE "C" NOT NULL,
	"content_hash" text NOT NULL,
	"export_state" text DEFAULT 'waiting' NOT NULL,
	"export_target" text DEFAULT '' NOT NULL,
	"exported_at" timestamp with time zone,
	"answered_at" timestamp with time zone,
	"received_at" timestamp with time zone NOT NULL,
	"pin_placed_at" timestamp with time zone,
	"restore_state" text,
	CONSTRAINT "new_customers_key" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"number" text COLLATE "C" NOT NULL,
	"date" text COLLATE "C" NOT NULL,
	"received_at" text COLLATE "C" NOT NULL,
	"customer_code" text COLLATE "C" NOT NULL,
	"new_customer_id" text COLLATE "C" NOT NULL,
	"customer_name" text COLLATE "C" NOT NULL,
	"agent_code" text COLLATE "C" NOT NULL,
	"created_by" text COLLATE "C" NOT NULL,
	"created_by_name" text COLLATE "C" NOT NULL,
	"ship_to_code" text COLLATE "C" NOT NULL,
	"delivery_date" text COLLATE "C" NOT NULL,
	"reference" text COLLATE "C" NOT NULL,
	"notes" text COLLATE "C" NOT NULL,
	"exception_reason" text COLLATE "C" NOT NULL,
	"signature" text COLLATE "C" NOT NULL,
	"total_net" numeric(15, 2) NOT NULL,
	"total_vat" numeric(15, 2) NOT NULL,
	"status" text COLLATE "C" NOT NULL,
	"held" boolean NOT NULL,
	"holds" jsonb NOT NULL,
	"exported" boolean NOT NULL,
	"erp_number" text COLLATE "C" NOT NULL,
	"error" text COLLATE "C" NOT NULL,
	"line_count" bigint NOT NULL,
	"lines" jsonb NOT NULL,
	"content_hash" text NOT NULL,
	"export_state" text DEFAULT 'waiting' NOT NULL,
	"export_target" text DEFAULT '' NOT NULL,
	"exported_at" timestamp with time zone,
	"answered_at" timestamp with time zone,
	"export_number" integer,
	"credit_sequence" integer,
	CONSTRAINT "orders_key" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "pins" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"customer_code" text COLLATE "C" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"precision" text COLLATE "C" NOT NULL,
	"placed_for" text NOT NULL,
	"placed_at" timestamp with time zone,
	CONSTRAINT "pins_key" PRIMARY KEY("company_id","customer_code")
);
--> statement-breakpoint
CREATE TABLE "price_list_rows" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"price_list" text COLLATE "C" NOT NULL,
	"item_code" text COLLATE "C" NOT NULL,
	"min_qty" numeric(15, 3) NOT NULL,
	"valid_from" text COLLATE "C" NOT NULL,
	"valid_to" text COLLATE "C" NOT NULL,
	"price" numeric(15, 6) NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "price_list_rows_key" PRIMARY KEY("company_id","price_list","item_code","min_qty","valid_from","valid_to")
);
--> statement-breakpoint
CREATE TABLE "price_lists" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"code" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "price_lists_key" PRIMARY KEY("company_id","code")
);
--> statement-breakpoint
CREATE TABLE "receivables" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"customer_code" text COLLATE "C" NOT NULL,
	"doc_no" text COLLATE "C" NOT NULL,
	"doc_date" text COLLATE "C" NOT NULL,
	"due_date" text COLLATE "C" NOT NULL,
	"amount" numeric(15, 2) NOT NULL,
	"paid" numeric(15, 2) NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "receivables_key" PRIMARY KEY("company_id","customer_code","doc_date","doc_no","due_date")
);
--> statement-breakpoint
CREATE TABLE "sales_lines" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"date" text COLLATE "C" NOT NULL,
	"id" bigint NOT NULL,
	"customer_code" text COLLATE "C" NOT NULL,
	"agent_code" text COLLATE "C" NOT NULL,
	"doc_no" text COLLATE "C" NOT NULL,
	"item_code" text COLLATE "C" NOT NULL,
	"qty" numeric(15, 3),
	"unit_price" numeric(15, 6),
	"discount" text COLLATE "C" NOT NULL,
	"amount" numeric(15, 2) NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "sales_lines_key" PRIMARY KEY("company_id","date","id")
);
--> statement-breakpoint
CREATE TABLE "ship_tos" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"customer_code" text COLLATE "C" NOT NULL,
	"code" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"address" text COLLATE "C" NOT NULL,
	"city" text COLLATE "C" NOT NULL,
	"postcode" text COLLATE "C" NOT NULL,
	"province" text COLLATE "C" NOT NULL,
	"country" text COLLATE "C" NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "ship_tos_key" PRIMARY KEY("company_id","customer_code","code")
);
--> statement-breakpoint
CREATE TABLE "stock" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"item_code" text COLLATE "C" NOT NULL,
	"warehouse_code" text COLLATE "C" NOT NULL,
	"on_hand" numeric(15, 3) NOT NULL,
	"backordered" numeric(15, 3) NOT NULL,
	"incoming" numeric(15, 3) NOT NULL,
	"incoming_date" text COLLATE "C" NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "stock_key" PRIMARY KEY("company_id","item_code","warehouse_code")
);
--> statement-breakpoint
CREATE TABLE "tours" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"date" text COLLATE "C" NOT NULL,
	"created_by" text COLLATE "C" NOT NULL,
	"created_by_name" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"stops" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	CONSTRAINT "tours_key" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "warehouses" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"code" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"source" text DEFAULT '' NOT NULL,
	CONSTRAINT "warehouses_key" PRIMARY KEY("company_id","code")
);
--> statement-breakpoint
CREATE TABLE "document_details" (
	"company_id" integer NOT NULL,
	"date" text COLLATE "C" NOT NULL,
	"type" text COLLATE "C" NOT NULL,
	"number" text COLLATE "C" NOT NULL,
	"total" numeric(15, 2) NOT NULL,
	"pdf" text COLLATE "C" NOT NULL,
	"content" json NOT NULL,
	CONSTRAINT "document_details_company_id_date_type_number_pk" PRIMARY KEY("company_id","date","type","number")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" integer NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "api_keys_secret" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "export_channels" (
	"company_id" integer PRIMARY KEY NOT NULL,
	"channel" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "easyfatt_image_names" (
	"company_id" integer NOT NULL,
	"item_code" text NOT NULL,
	"file_name" text NOT NULL,
	CONSTRAINT "easyfatt_image_names_company_id_item_code_pk" PRIMARY KEY("company_id","item_code")
);
--> statement-breakpoint
CREATE TABLE "easyfatt_settings" (
	"company_id" integer PRIMARY KEY NOT NULL,
	"price_list_names" jsonb,
	"api_key_id" uuid
);
--> statement-breakpoint
CREATE TABLE "feed_states" (
	"company_id" integer NOT NULL,
	"feed" text NOT NULL,
	"imported_at" timestamp with time zone NOT NULL,
	"fingerprint" text DEFAULT '' NOT NULL,
	"salt" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "feed_states_company_id_feed_pk" PRIMARY KEY("company_id","feed")
);
--> statement-breakpoint
CREATE TABLE "import_runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "import_runs_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"company_id" integer NOT NULL,
	"channel" text NOT NULL,
	"actor" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"finished_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"files" jsonb NOT NULL,
	"feeds" jsonb NOT NULL,
	"holds" jsonb NOT NULL,
	"problems" jsonb NOT NULL,
	"problem_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_mappings" (
	"company_id" integer NOT NULL,
	"key" text NOT NULL,
	"mapping" jsonb NOT NULL,
	"saved_at" timestamp with time zone NOT NULL,
	CONSTRAINT "saved_mappings_company_id_key_pk" PRIMARY KEY("company_id","key")
);
--> statement-breakpoint
CREATE TABLE "tryton_connections" (
	"company_id" integer PRIMARY KEY NOT NULL,
	"url" text NOT NULL,
	"database" text NOT NULL,
	"username" text NOT NULL,
	"password" text NOT NULL,
	"customer_category" text NOT NULL,
	"confirms_orders" boolean NOT NULL,
	"imported_at" timestamp with time zone,
	"export_issues" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "postcodes" (
	"country" text NOT NULL,
	"postcode" text NOT NULL,
	"town" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "postcodes_country_postcode_town_pk" PRIMARY KEY("country","postcode","town")
);
--> statement-breakpoint
CREATE TABLE "mail_queue" (
	"key" text PRIMARY KEY NOT NULL,
	"mail" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"next_attempt_at" timestamp with time zone,
	"attempt_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_pdfs" (
	"company_id" integer NOT NULL,
	"name" text NOT NULL,
	"hash" text NOT NULL,
	"customer_code" text,
	"is_shared" boolean DEFAULT false NOT NULL,
	"awaits_documents" boolean DEFAULT false NOT NULL,
	CONSTRAINT "document_pdfs_company_id_name_pk" PRIMARY KEY("company_id","name")
);
--> statement-breakpoint
CREATE TABLE "customer_agents" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"agent_code" text COLLATE "C" NOT NULL,
	"customer_code" text COLLATE "C" NOT NULL,
	"current" boolean NOT NULL,
	CONSTRAINT "customer_agents_company_id_agent_code_customer_code_pk" PRIMARY KEY("company_id","agent_code","customer_code")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"secret" uuid DEFAULT gen_random_uuid() NOT NULL,
	"fingerprint" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"restored_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"company_id" integer NOT NULL,
	"xid" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tombstones_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"record" text NOT NULL,
	"row" jsonb NOT NULL,
	"deleted_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "tombstones_company_id_record_xid_seq_pk" PRIMARY KEY("company_id","record","xid","seq")
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"company_id" integer NOT NULL,
	"name" text NOT NULL,
	"last_number" integer NOT NULL,
	CONSTRAINT "counters_company_id_name_pk" PRIMARY KEY("company_id","name")
);
--> statement-breakpoint
ALTER TABLE "office_sessions" ADD CONSTRAINT "office_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_tokens" ADD CONSTRAINT "password_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_log_company" ON "audit_log" USING btree ("company_id","id");--> statement-breakpoint
CREATE INDEX "audit_log_subject" ON "audit_log" USING btree ("company_id","subject_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_failures_key" ON "sign_in_failures" USING btree ("key","failed_at");--> statement-breakpoint
CREATE INDEX "agents_pull" ON "agents" USING btree ("company_id","xid","code");--> statement-breakpoint
CREATE INDEX "attachments_pull" ON "attachments" USING btree ("company_id","xid","item_code","name");--> statement-breakpoint
CREATE INDEX "commissions_pull" ON "commissions" USING btree ("company_id","xid","agent_code","doc_date","doc_no","rate");--> statement-breakpoint
CREATE INDEX "contacts_pull" ON "contacts" USING btree ("company_id","xid","customer_code","name","role");--> statement-breakpoint
CREATE INDEX "customer_prices_pull" ON "customer_prices" USING btree ("company_id","xid","customer_code","item_code","valid_from","valid_to");--> statement-breakpoint
CREATE INDEX "customers_pull" ON "customers" USING btree ("company_id","xid","code");--> statement-breakpoint
CREATE INDEX "customers_agent" ON "customers" USING btree ("company_id","agent_code","code");--> statement-breakpoint
CREATE INDEX "discounts_pull" ON "discounts" USING btree ("company_id","xid","customer_code","discount_class","item_code","category","valid_from","valid_to");--> statement-breakpoint
CREATE INDEX "documents_pull" ON "documents" USING btree ("company_id","xid","customer_code","date","type","number");--> statement-breakpoint
CREATE INDEX "item_images_pull" ON "item_images" USING btree ("company_id","xid","item_code");--> statement-breakpoint
CREATE INDEX "item_specs_pull" ON "item_specs" USING btree ("company_id","xid","item_code","label");--> statement-breakpoint
CREATE INDEX "items_pull" ON "items" USING btree ("company_id","xid","code");--> statement-breakpoint
CREATE INDEX "items_in_stock_pull" ON "items_in_stock" USING btree ("company_id","xid","item_code");--> statement-breakpoint
CREATE INDEX "new_customers_pull" ON "new_customers" USING btree ("company_id","xid","id");--> statement-breakpoint
CREATE INDEX "orders_pull" ON "orders" USING btree ("company_id","xid","id");--> statement-breakpoint
CREATE INDEX "orders_customer" ON "orders" USING btree ("company_id","customer_code","date");--> statement-breakpoint
CREATE INDEX "orders_unanswered" ON "orders" USING btree ("company_id","received_at") WHERE status = 'sent';--> statement-breakpoint
CREATE INDEX "orders_rejected" ON "orders" USING btree ("company_id","received_at") WHERE status = 'rejected';--> statement-breakpoint
CREATE INDEX "orders_received" ON "orders" USING btree ("company_id","received_at");--> statement-breakpoint
CREATE INDEX "orders_staged" ON "orders" USING btree ("company_id") WHERE export_state = 'staged';--> statement-breakpoint
CREATE UNIQUE INDEX "orders_credit_sequence" ON "orders" USING btree ("company_id","customer_code","credit_sequence") WHERE credit_sequence is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_export_number" ON "orders" USING btree ("company_id","export_number") WHERE export_number is not null;--> statement-breakpoint
CREATE INDEX "pins_pull" ON "pins" USING btree ("company_id","xid","customer_code");--> statement-breakpoint
CREATE INDEX "price_list_rows_pull" ON "price_list_rows" USING btree ("company_id","xid","price_list","item_code","min_qty","valid_from","valid_to");--> statement-breakpoint
CREATE INDEX "price_lists_pull" ON "price_lists" USING btree ("company_id","xid","code");--> statement-breakpoint
CREATE INDEX "receivables_pull" ON "receivables" USING btree ("company_id","xid","customer_code","doc_date","doc_no","due_date");--> statement-breakpoint
CREATE INDEX "sales_lines_pull" ON "sales_lines" USING btree ("company_id","xid","date","id");--> statement-breakpoint
CREATE INDEX "ship_tos_pull" ON "ship_tos" USING btree ("company_id","xid","customer_code","code");--> statement-breakpoint
CREATE INDEX "stock_pull" ON "stock" USING btree ("company_id","xid","item_code","warehouse_code");--> statement-breakpoint
CREATE INDEX "tours_pull" ON "tours" USING btree ("company_id","xid","id");--> statement-breakpoint
CREATE INDEX "warehouses_pull" ON "warehouses" USING btree ("company_id","xid","code");--> statement-breakpoint
CREATE INDEX "easyfatt_image_names_file" ON "easyfatt_image_names" USING btree ("company_id","file_name");--> statement-breakpoint
CREATE INDEX "import_runs_latest" ON "import_runs" USING btree ("company_id","sequence");--> statement-breakpoint
CREATE INDEX "import_runs_held" ON "import_runs" USING btree ("company_id","sequence") WHERE status = 'held';--> statement-breakpoint
CREATE INDEX "mail_queue_due" ON "mail_queue" USING btree ("next_attempt_at") WHERE next_attempt_at is not null;--> statement-breakpoint
CREATE INDEX "customer_agents_pull" ON "customer_agents" USING btree ("company_id","xid");--> statement-breakpoint
CREATE INDEX "tombstones_pull" ON "tombstones" USING btree ("company_id","xid");