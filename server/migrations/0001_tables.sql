CREATE TYPE "public"."agreement_status" AS ENUM('draft', 'tenant_signed', 'fully_signed');--> statement-breakpoint
CREATE TYPE "public"."booking_status" AS ENUM('pending_token', 'confirmed', 'agreement_signed', 'active', 'cancelled', 'ended');--> statement-breakpoint
CREATE TYPE "public"."settlement_status" AS ENUM('awaiting_proposal', 'proposed', 'disputed', 'accepted', 'returned', 'settled', 'closed');--> statement-breakpoint
CREATE TYPE "public"."move_in_status" AS ENUM('draft', 'submitted', 'accepted', 'commented', 'missed');--> statement-breakpoint
CREATE TYPE "public"."room_condition" AS ENUM('good', 'worn', 'damaged');--> statement-breakpoint
CREATE TYPE "public"."payment_attempt_status" AS ENUM('failed', 'captured');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('due', 'processing', 'paid', 'failed', 'overdue');--> statement-breakpoint
CREATE TYPE "public"."payment_type" AS ENUM('token', 'deposit', 'rent');--> statement-breakpoint
CREATE TYPE "public"."ledger_entry_kind" AS ENUM('credit', 'payout', 'reversal', 'refund');--> statement-breakpoint
CREATE TYPE "public"."payout_status" AS ENUM('started', 'paid', 'failed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."furnishing" AS ENUM('unfurnished', 'semi', 'full');--> statement-breakpoint
CREATE TYPE "public"."paying_guest_occupants" AS ENUM('women', 'men', 'anyone');--> statement-breakpoint
CREATE TYPE "public"."property_status" AS ENUM('draft', 'pending', 'verified', 'rejected', 'rented', 'archived');--> statement-breakpoint
CREATE TYPE "public"."property_type" AS ENUM('flat', 'house', 'pg');--> statement-breakpoint
CREATE TYPE "public"."refund_reason" AS ENUM('booking_cancelled', 'late_payment', 'duplicate_payment', 'amount_mismatch', 'external');--> statement-breakpoint
CREATE TYPE "public"."refund_status" AS ENUM('pending', 'processed', 'failed');--> statement-breakpoint
CREATE TYPE "public"."ticket_side" AS ENUM('user', 'support');--> statement-breakpoint
CREATE TYPE "public"."ticket_status" AS ENUM('open', 'answered', 'closed');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('android', 'ios');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('tenant', 'owner', 'guide', 'admin');--> statement-breakpoint
CREATE TYPE "public"."visit_status" AS ENUM('requested', 'scheduled', 'completed', 'cancelled', 'no_show');--> statement-breakpoint
CREATE SEQUENCE "public"."receipt_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "admin_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"admin_id" uuid,
	"kind" text NOT NULL,
	"target_id" uuid NOT NULL,
	"detail" text,
	"subject_user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agreements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"status" "agreement_status" DEFAULT 'draft' NOT NULL,
	"tenant_sign_name" text,
	"tenant_signed_at" timestamp (3) with time zone,
	"owner_sign_name" text,
	"owner_signed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"tenant_name" text NOT NULL,
	"owner_name" text NOT NULL,
	"clauses" jsonb NOT NULL,
	"terms_text" text NOT NULL,
	CONSTRAINT "agreements_booking_key" UNIQUE("booking_id"),
	CONSTRAINT "agreements_tenant_signature_check" CHECK (num_nonnulls(tenant_sign_name, tenant_signed_at) = CASE WHEN status = 'draft' THEN 0 ELSE 2 END),
	CONSTRAINT "agreements_owner_signature_check" CHECK (num_nonnulls(owner_sign_name, owner_signed_at) = CASE WHEN status = 'fully_signed' THEN 2 ELSE 0 END)
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"tenant_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"lease_months" smallint NOT NULL,
	"move_in" date NOT NULL,
	"end_date" date NOT NULL,
	"status" "booking_status" NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	"activated_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_cause" text,
	"cancel_reason" text,
	"notice_given_at" timestamp (3) with time zone,
	"notice_given_by" text,
	"end_reminded_at" timestamp (3) with time zone,
	"city_id" uuid NOT NULL,
	"title" text NOT NULL,
	"address" text NOT NULL,
	"locality" text NOT NULL,
	"house_rules" text[] NOT NULL,
	"rent_paise" bigint NOT NULL,
	"deposit_paise" bigint NOT NULL,
	"token_paise" bigint NOT NULL,
	"maintenance_paise" bigint NOT NULL,
	CONSTRAINT "bookings_lease_months_check" CHECK (lease_months IN (6, 11, 23)),
	CONSTRAINT "bookings_notice_check" CHECK ((notice_given_at IS NULL) = (notice_given_by IS NULL)),
	CONSTRAINT "bookings_parties_check" CHECK (tenant_id <> owner_id)
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"former_names" text[] DEFAULT '{}' NOT NULL,
	"state" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_km" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "cities_name_key" UNIQUE("name","state")
);
--> statement-breakpoint
CREATE TABLE "collections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"city_id" uuid NOT NULL,
	"title" text NOT NULL,
	"property_ids" uuid[] DEFAULT '{}' NOT NULL,
	"position" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "collections_size_check" CHECK (cardinality(property_ids) <= 100)
);
--> statement-breakpoint
CREATE TABLE "deposit_settlements" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"status" "settlement_status" DEFAULT 'awaiting_proposal' NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"deposit_paise" bigint NOT NULL,
	"prepaid_rent_paise" bigint NOT NULL,
	"arrears_paise" bigint,
	"deductions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"dispute_reason" text,
	"upi_id" text,
	"utr" text,
	"closing_note" text,
	"due_date" date NOT NULL,
	"proposed_at" timestamp (3) with time zone,
	"accepted_at" timestamp (3) with time zone,
	"returned_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	"escalated_at" timestamp (3) with time zone,
	CONSTRAINT "deposit_settlements_finished_check" CHECK ((status IN ('settled', 'closed')) = (finished_at IS NOT NULL)),
	CONSTRAINT "deposit_settlements_arrears_check" CHECK ((status IN ('awaiting_proposal', 'proposed', 'disputed')) = (arrears_paise IS NULL)),
	CONSTRAINT "deposit_settlements_utr_check" CHECK (status <> 'returned' OR utr IS NOT NULL)
);
--> statement-breakpoint
CREATE TABLE "listing_approvals" (
	"property_id" uuid PRIMARY KEY NOT NULL,
	"content" jsonb NOT NULL,
	"approved_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "move_in_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"blurhash" text NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "move_in_photos_file_key" UNIQUE("file_key")
);
--> statement-breakpoint
CREATE TABLE "move_in_records" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"status" "move_in_status" DEFAULT 'draft' NOT NULL,
	"start_date" date NOT NULL,
	"electricity_reading" text DEFAULT '' NOT NULL,
	"water_reading" text DEFAULT '' NOT NULL,
	"gas_reading" text DEFAULT '' NOT NULL,
	"owner_comment" text DEFAULT '' NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"submitted_at" timestamp (3) with time zone,
	"reviewed_at" timestamp (3) with time zone,
	CONSTRAINT "move_in_records_submitted_check" CHECK ((status IN ('submitted', 'accepted', 'commented')) = (submitted_at IS NOT NULL))
);
--> statement-breakpoint
CREATE TABLE "move_in_rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"name" text NOT NULL,
	"position" integer NOT NULL,
	"condition" "room_condition",
	"notes" text DEFAULT '' NOT NULL,
	"owner_comment" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"deduplication_key" text,
	"read" boolean DEFAULT false NOT NULL,
	"pushed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_attempts" (
	"gateway_payment_id" text PRIMARY KEY NOT NULL,
	"payment_id" uuid NOT NULL,
	"status" "payment_attempt_status" NOT NULL,
	"amount_paise" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"payer_id" uuid NOT NULL,
	"payee_id" uuid NOT NULL,
	"type" "payment_type" NOT NULL,
	"period_month" date,
	"amount_paise" bigint NOT NULL,
	"credit_paise" bigint DEFAULT 0 NOT NULL,
	"external_refund_paise" bigint DEFAULT 0 NOT NULL,
	"installment_number" smallint,
	"installment_count" smallint,
	"is_split" boolean DEFAULT false NOT NULL,
	"due_date" date NOT NULL,
	"status" "payment_status" DEFAULT 'due' NOT NULL,
	"gateway_order_id" text,
	"gateway_payment_id" text,
	"method" text,
	"failure_reason" text,
	"receipt_number" bigint,
	"paid_at" timestamp (3) with time zone,
	"voided_at" timestamp (3) with time zone,
	"released_at" timestamp (3) with time zone,
	"uncredited_capture_at" timestamp (3) with time zone,
	"received_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(paid_at, uncredited_capture_at)) STORED,
	"checkout_at" timestamp (3) with time zone,
	"processing_until" timestamp (3) with time zone,
	"reconcile_at" timestamp (3) with time zone,
	"remind_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_gateway_order_id_key" UNIQUE("gateway_order_id"),
	CONSTRAINT "payments_gateway_payment_id_key" UNIQUE("gateway_payment_id"),
	CONSTRAINT "payments_amount_check" CHECK (amount_paise >= 0 AND credit_paise >= 0),
	CONSTRAINT "payments_external_refund_check" CHECK (external_refund_paise BETWEEN 0 AND amount_paise),
	CONSTRAINT "payments_period_check" CHECK ((type = 'rent') = (period_month IS NOT NULL)),
	CONSTRAINT "payments_release_check" CHECK (released_at IS NULL OR (status = 'paid' AND voided_at IS NULL)),
	CONSTRAINT "payments_split_check" CHECK (NOT is_split OR (voided_at IS NOT NULL AND paid_at IS NULL)),
	CONSTRAINT "payments_paid_check" CHECK ((status = 'paid') = (paid_at IS NOT NULL))
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" uuid NOT NULL,
	"kind" "ledger_entry_kind" NOT NULL,
	"amount_paise" bigint NOT NULL,
	"payment_id" uuid,
	"payout_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_amount_check" CHECK (amount_paise <> 0 AND (kind IN ('payout', 'refund')) = (amount_paise < 0)),
	CONSTRAINT "ledger_entries_source_check" CHECK (num_nonnulls(payment_id, payout_id) = 1 AND (kind IN ('credit', 'refund')) = (payment_id IS NOT NULL))
);
--> statement-breakpoint
CREATE TABLE "owner_balances" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"payable_paise" bigint DEFAULT 0 NOT NULL,
	"last_entry_kind" "ledger_entry_kind" DEFAULT 'credit' NOT NULL,
	"payable_since" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "owner_balances_payable_check" CHECK (payable_paise >= 0 OR last_entry_kind <> 'payout')
);
--> statement-breakpoint
CREATE TABLE "payout_accounts" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_bank_account" text NOT NULL,
	"encrypted_pan" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"owner_deleted_at" timestamp (3) with time zone,
	"entered_by_admin_id" uuid
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"admin_id" uuid NOT NULL,
	"amount_paise" bigint NOT NULL,
	"status" "payout_status" DEFAULT 'started' NOT NULL,
	"encrypted_bank_account" text,
	"masked_account_number" text,
	"utr" text,
	"reversal_reason" text,
	"started_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"reversed_at" timestamp (3) with time zone,
	CONSTRAINT "payouts_amount_check" CHECK (amount_paise > 0),
	CONSTRAINT "payouts_parties_check" CHECK (admin_id <> owner_id),
	CONSTRAINT "payouts_utr_check" CHECK (status <> 'paid' OR utr IS NOT NULL),
	CONSTRAINT "payouts_account_check" CHECK ((status = 'started') = (encrypted_bank_account IS NOT NULL))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"blurhash" text NOT NULL,
	"position" smallint NOT NULL,
	CONSTRAINT "photos_position_check" CHECK (position BETWEEN 0 AND 9)
);
--> statement-breakpoint
CREATE TABLE "properties" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"city_id" uuid,
	"type" "property_type" NOT NULL,
	"bhk" smallint NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"area_sqft" integer,
	"bathroom_count" smallint,
	"floor" smallint,
	"pg_occupants" "paying_guest_occupants",
	"pg_beds_per_room" smallint,
	"address" text,
	"locality" text,
	"lat" double precision,
	"lng" double precision,
	"approximate_lat" double precision GENERATED ALWAYS AS (round(lat::numeric / 0.005) * 0.005) STORED,
	"approximate_lng" double precision GENERATED ALWAYS AS (round(lng::numeric / 0.005) * 0.005) STORED,
	"rent_paise" bigint,
	"deposit_paise" bigint,
	"token_paise" bigint,
	"maintenance_paise" bigint DEFAULT 0 NOT NULL,
	"furnishing" "furnishing" DEFAULT 'unfurnished' NOT NULL,
	"amenities" text[] DEFAULT '{}' NOT NULL,
	"house_rules" text[] DEFAULT '{}' NOT NULL,
	"available_from" date,
	"cover_file_key" text,
	"cover_blurhash" text,
	"amenity_mask" integer GENERATED ALWAYS AS (('lift' = ANY(amenities))::int * 1 + ('parking' = ANY(amenities))::int * 2 + ('power_backup' = ANY(amenities))::int * 4 + ('wifi' = ANY(amenities))::int * 8 + ('water_24x7' = ANY(amenities))::int * 16 + ('gym' = ANY(amenities))::int * 32 + ('security' = ANY(amenities))::int * 64 + ('air_conditioning' = ANY(amenities))::int * 128 + ('balcony' = ANY(amenities))::int * 256 + ('geyser' = ANY(amenities))::int * 512 + ('washing_machine' = ANY(amenities))::int * 1024 + ('fridge' = ANY(amenities))::int * 2048 + ('piped_gas' = ANY(amenities))::int * 4096 + ('swimming_pool' = ANY(amenities))::int * 8192 + ('play_area' = ANY(amenities))::int * 16384 + ('pet_friendly' = ANY(amenities))::int * 32768 + ('meals' = ANY(amenities))::int * 65536 + ('housekeeping' = ANY(amenities))::int * 131072) STORED,
	"search_text" text GENERATED ALWAYS AS (regexp_replace(regexp_replace(regexp_replace(regexp_replace(lower(' ' || title || ' ' || locality || ' '), '[.''’]', '', 'g'), '(?<=[0-9])(st|nd|rd|th)(?![a-z])', '', 'g'), '(?<=[a-z])(?=[0-9])|(?<=[0-9])(?=[a-z][a-z])', ' ', 'g'), '[-–—,/()|:!?&+" ]+', ' ', 'g')) STORED,
	"map_point" "point" GENERATED ALWAYS AS (point((round(lng::numeric / 0.005) * 0.005)::float8, degrees(asinh(tan(radians((round(lat::numeric / 0.005) * 0.005)::float8)))))) STORED,
	"status" "property_status" DEFAULT 'draft' NOT NULL,
	"reject_reason" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	CONSTRAINT "properties_bhk_check" CHECK (bhk BETWEEN 0 AND 5),
	CONSTRAINT "properties_rent_check" CHECK (rent_paise BETWEEN 100000 AND 50000000),
	CONSTRAINT "properties_deposit_check" CHECK (deposit_paise BETWEEN 0 AND 12 * rent_paise),
	CONSTRAINT "properties_token_check" CHECK (token_paise BETWEEN 50000 AND rent_paise),
	CONSTRAINT "properties_complete_check" CHECK (status IN ('draft', 'archived') OR num_nulls(city_id, address, locality, lat, lng, rent_paise, deposit_paise, token_paise, available_from, cover_file_key, cover_blurhash) = 0)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"gateway_payment_id" text NOT NULL,
	"amount_paise" bigint NOT NULL,
	"reason" "refund_reason" NOT NULL,
	"status" "refund_status" DEFAULT 'pending' NOT NULL,
	"idempotency_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"gateway_refund_id" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"failure_reason" text,
	"sync_at" timestamp (3) with time zone,
	"processed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refunds_gateway_refund_id_key" UNIQUE("gateway_refund_id"),
	CONSTRAINT "refunds_amount_check" CHECK (amount_paise > 0),
	CONSTRAINT "refunds_sync_check" CHECK ((status = 'pending') = (sync_at IS NOT NULL))
);
--> statement-breakpoint
CREATE TABLE "saved_homes" (
	"user_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"title" text NOT NULL,
	"locality" text NOT NULL,
	CONSTRAINT "saved_homes_user_id_property_id_pk" PRIMARY KEY("user_id","property_id")
);
--> statement-breakpoint
CREATE TABLE "ticket_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ticket_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"author_id" uuid NOT NULL,
	"side" "ticket_side" NOT NULL,
	"message" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"booking_id" uuid,
	"subject" text NOT NULL,
	"message" text NOT NULL,
	"status" "ticket_status" DEFAULT 'open' NOT NULL,
	"cause_key" text,
	"unread_reply_count" smallint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_key" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text,
	"name" text NOT NULL,
	"name_changed_at" timestamp (3) with time zone,
	"phone" text,
	"email" text NOT NULL,
	"roles" "user_role"[] NOT NULL,
	"city_id" uuid,
	"guide_city_id" uuid,
	"push_id" text,
	"push_platform" "push_platform",
	"push_session_id" uuid,
	"muted_categories" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_auth_id_key" UNIQUE("auth_id"),
	CONSTRAINT "users_push_device_check" CHECK (num_nulls(push_id, push_platform, push_session_id) IN (0, 3))
);
--> statement-breakpoint
CREATE TABLE "slot_templates" (
	"city_id" uuid NOT NULL,
	"weekday" smallint NOT NULL,
	"start_hour" smallint NOT NULL,
	"capacity" integer NOT NULL,
	CONSTRAINT "slot_templates_pkey" PRIMARY KEY("city_id","weekday","start_hour"),
	CONSTRAINT "slot_templates_check" CHECK (weekday BETWEEN 1 AND 7 AND start_hour BETWEEN 0 AND 23 AND capacity > 0)
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"city_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"template_capacity" integer NOT NULL,
	"capacity" integer NOT NULL,
	"booked" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "slots_city_start_key" UNIQUE("city_id","starts_at"),
	CONSTRAINT "slots_reference_key" UNIQUE("id","city_id","starts_at"),
	CONSTRAINT "slots_booked_check" CHECK (booked BETWEEN 0 AND capacity)
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"property_id" uuid NOT NULL,
	"tenant_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"guide_id" uuid,
	"slot_id" uuid NOT NULL,
	"city_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"status" "visit_status" DEFAULT 'requested' NOT NULL,
	"meeting_point" text,
	"cancel_cause" text,
	"is_superseded" boolean DEFAULT false NOT NULL,
	"is_alert_sent" boolean DEFAULT false NOT NULL,
	"remind_at" timestamp (3) with time zone,
	"marked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "visits_parties_check" CHECK (tenant_id <> owner_id AND guide_id NOT IN (tenant_id, owner_id)),
	CONSTRAINT "visits_guide_check" CHECK (status = 'cancelled' OR (status = 'requested') = (guide_id IS NULL)),
	CONSTRAINT "visits_cancel_cause_check" CHECK ((status = 'cancelled') = (cancel_cause IS NOT NULL))
);
--> statement-breakpoint
ALTER TABLE "admin_actions" ADD CONSTRAINT "admin_actions_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "admin_actions" ADD CONSTRAINT "admin_actions_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_tenant_id_users_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deposit_settlements" ADD CONSTRAINT "deposit_settlements_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_approvals" ADD CONSTRAINT "listing_approvals_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "move_in_photos" ADD CONSTRAINT "move_in_photos_room_id_move_in_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."move_in_rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "move_in_records" ADD CONSTRAINT "move_in_records_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "move_in_rooms" ADD CONSTRAINT "move_in_rooms_booking_id_move_in_records_booking_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."move_in_records"("booking_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_attempts" ADD CONSTRAINT "payment_attempts_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_payee_id_users_id_fk" FOREIGN KEY ("payee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owner_balances" ADD CONSTRAINT "owner_balances_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_entered_by_admin_id_users_id_fk" FOREIGN KEY ("entered_by_admin_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_gateway_payment_id_payment_attempts_gateway_payment_id_fk" FOREIGN KEY ("gateway_payment_id") REFERENCES "public"."payment_attempts"("gateway_payment_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_homes" ADD CONSTRAINT "saved_homes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_homes" ADD CONSTRAINT "saved_homes_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_replies" ADD CONSTRAINT "ticket_replies_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_replies" ADD CONSTRAINT "ticket_replies_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_guide_city_id_cities_id_fk" FOREIGN KEY ("guide_city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slot_templates" ADD CONSTRAINT "slot_templates_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_tenant_id_users_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_guide_id_users_id_fk" FOREIGN KEY ("guide_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_slot_fk" FOREIGN KEY ("slot_id","city_id","starts_at") REFERENCES "public"."slots"("id","city_id","starts_at") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "admin_actions_time_idx" ON "admin_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_non_terminal_property_key" ON "bookings" USING btree ("property_id") WHERE status IN ('pending_token', 'confirmed', 'agreement_signed', 'active');--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_pending_tenant_key" ON "bookings" USING btree ("tenant_id") WHERE status = 'pending_token';--> statement-breakpoint
CREATE INDEX "bookings_tenant_idx" ON "bookings" USING btree ("tenant_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bookings_owner_idx" ON "bookings" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bookings_property_idx" ON "bookings" USING btree ("property_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bookings_time_idx" ON "bookings" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "bookings_expiry_idx" ON "bookings" USING btree ("expires_at") WHERE expires_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "bookings_lease_end_idx" ON "bookings" USING btree ("end_date") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "collections_city_idx" ON "collections" USING btree ("city_id","position","id");--> statement-breakpoint
CREATE INDEX "deposit_settlements_open_idx" ON "deposit_settlements" USING btree ("due_date","booking_id") WHERE finished_at IS NULL;--> statement-breakpoint
CREATE INDEX "deposit_settlements_escalation_idx" ON "deposit_settlements" USING btree ("due_date") WHERE finished_at IS NULL AND escalated_at IS NULL;--> statement-breakpoint
CREATE INDEX "move_in_photos_room_idx" ON "move_in_photos" USING btree ("room_id","position");--> statement-breakpoint
CREATE INDEX "move_in_records_draft_idx" ON "move_in_records" USING btree ("start_date") WHERE status = 'draft';--> statement-breakpoint
CREATE INDEX "move_in_records_remind_idx" ON "move_in_records" USING btree ("remind_at") WHERE remind_at IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "move_in_rooms_name_key" ON "move_in_rooms" USING btree ("booking_id","name");--> statement-breakpoint
CREATE INDEX "notifications_user_idx" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_idx" ON "notifications" USING btree ("user_id") WHERE NOT read;--> statement-breakpoint
CREATE INDEX "notifications_target_idx" ON "notifications" USING btree ("target_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_deduplication_key" ON "notifications" USING btree ("user_id","deduplication_key");--> statement-breakpoint
CREATE INDEX "payment_attempts_payment_idx" ON "payment_attempts" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "payments_booking_idx" ON "payments" USING btree ("booking_id","due_date","id");--> statement-breakpoint
CREATE INDEX "payments_payer_idx" ON "payments" USING btree ("payer_id","due_date","id");--> statement-breakpoint
CREATE INDEX "payments_payer_history_idx" ON "payments" USING btree ("payer_id","received_at","id") WHERE received_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "payments_payee_paid_idx" ON "payments" USING btree ("payee_id","paid_at","id") WHERE status = 'paid';--> statement-breakpoint
CREATE INDEX "payments_payee_open_idx" ON "payments" USING btree ("payee_id","due_date","id") WHERE status <> 'paid' AND voided_at IS NULL;--> statement-breakpoint
CREATE INDEX "payments_overdue_sweep_idx" ON "payments" USING btree ("due_date") WHERE status IN ('due', 'failed') AND voided_at IS NULL;--> statement-breakpoint
CREATE INDEX "payments_held_idx" ON "payments" USING btree ("payee_id") WHERE status = 'paid' AND amount_paise > 0 AND voided_at IS NULL AND released_at IS NULL;--> statement-breakpoint
CREATE INDEX "payments_reconcile_idx" ON "payments" USING btree ("reconcile_at") WHERE reconcile_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "payments_remind_idx" ON "payments" USING btree ("remind_at") WHERE remind_at IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_rent_period_key" ON "payments" USING btree ("booking_id","period_month") WHERE voided_at IS NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_token_key" ON "payments" USING btree ("booking_id") WHERE type = 'token';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_installment_key" ON "payments" USING btree ("booking_id","installment_number") WHERE installment_number IS NOT NULL;--> statement-breakpoint
CREATE INDEX "ledger_entries_owner_idx" ON "ledger_entries" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_payment_key" ON "ledger_entries" USING btree ("payment_id") WHERE kind = 'credit';--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_payout_key" ON "ledger_entries" USING btree ("payout_id","kind");--> statement-breakpoint
CREATE INDEX "owner_balances_queue_idx" ON "owner_balances" USING btree ("payable_since","owner_id") WHERE payable_paise > 0;--> statement-breakpoint
CREATE INDEX "payout_accounts_retained_idx" ON "payout_accounts" USING btree ("owner_id") WHERE owner_deleted_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "payouts_owner_idx" ON "payouts" USING btree ("owner_id","started_at","id");--> statement-breakpoint
CREATE INDEX "payouts_time_idx" ON "payouts" USING btree ("started_at","id");--> statement-breakpoint
CREATE INDEX "payouts_started_idx" ON "payouts" USING btree ("started_at","id") WHERE status = 'started';--> statement-breakpoint
CREATE UNIQUE INDEX "payouts_utr_key" ON "payouts" USING btree ("utr") WHERE status = 'paid';--> statement-breakpoint
CREATE INDEX "photos_file_key_idx" ON "photos" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "properties_owner_idx" ON "properties" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "properties_queue_idx" ON "properties" USING btree (coalesce(submitted_at, created_at),"id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "refunds_payment_idx" ON "refunds" USING btree ("payment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_gateway_payment_id_key" ON "refunds" USING btree ("gateway_payment_id") WHERE reason <> 'external';--> statement-breakpoint
CREATE INDEX "refunds_sync_idx" ON "refunds" USING btree ("sync_at") WHERE sync_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "refunds_failed_idx" ON "refunds" USING btree ("created_at","id") WHERE status = 'failed';--> statement-breakpoint
CREATE INDEX "saved_homes_user_idx" ON "saved_homes" USING btree ("user_id","created_at","property_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ticket_replies_position_key" ON "ticket_replies" USING btree ("ticket_id","position");--> statement-breakpoint
CREATE INDEX "tickets_user_idx" ON "tickets" USING btree ("user_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "tickets_queue_idx" ON "tickets" USING btree ("status","status_changed_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_cause_key" ON "tickets" USING btree ("user_id","cause_key");--> statement-breakpoint
CREATE INDEX "sessions_user_idx" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry_idx" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_roles_idx" ON "users" USING gin ("roles");--> statement-breakpoint
CREATE INDEX "users_name_idx" ON "users" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "users_search_idx" ON "users" USING gin ("name" gin_trgm_ops,"email" gin_trgm_ops,"phone" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "users_push_id_key" ON "users" USING btree ("push_id") WHERE push_id IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "visits_tenant_property_key" ON "visits" USING btree ("tenant_id","property_id") WHERE status IN ('requested', 'scheduled') AND NOT is_superseded;--> statement-breakpoint
CREATE UNIQUE INDEX "visits_tenant_start_key" ON "visits" USING btree ("tenant_id","starts_at") WHERE status IN ('requested', 'scheduled');--> statement-breakpoint
CREATE UNIQUE INDEX "visits_guide_start_key" ON "visits" USING btree ("guide_id","starts_at") WHERE status = 'scheduled';--> statement-breakpoint
CREATE INDEX "visits_tenant_idx" ON "visits" USING btree ("tenant_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "visits_owner_idx" ON "visits" USING btree ("owner_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "visits_guide_idx" ON "visits" USING btree ("guide_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "visits_property_idx" ON "visits" USING btree ("property_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "visits_status_idx" ON "visits" USING btree ("status","starts_at","id") WHERE status IN ('requested', 'scheduled');--> statement-breakpoint
CREATE INDEX "visits_reminder_idx" ON "visits" USING btree ("remind_at") WHERE remind_at IS NOT NULL;