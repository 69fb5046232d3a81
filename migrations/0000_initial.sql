CREATE TABLE "failed_attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"display_name" text NOT NULL,
	"phone" text,
	"emergency_contact_name" text,
	"emergency_contact_phone" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"stand_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"in_at" timestamp with time zone NOT NULL,
	"out_at" timestamp with time zone,
	"expected_out_at" timestamp with time zone,
	"note" text NOT NULL,
	"closed_by" uuid,
	"client_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	CONSTRAINT "check_ins_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"members_only" boolean NOT NULL,
	"stand_id" uuid,
	"was_visible_to_guests" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"is_deleted" boolean NOT NULL,
	CONSTRAINT "documents_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
CREATE TABLE "dues" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"season" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"is_adjusted" boolean NOT NULL,
	CONSTRAINT "dues_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"season" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"date" date NOT NULL,
	"method" text NOT NULL,
	"void_reason" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payments_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"lease_id" uuid NOT NULL,
	"payer_id" uuid,
	"plan" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"next_verification_at" timestamp with time zone,
	CONSTRAINT "entitlements_pkey" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "harvest_rules" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"min_points" integer,
	"doe_quota_per_member" integer,
	CONSTRAINT "harvest_rules_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
CREATE TABLE "harvests" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"species" text NOT NULL,
	"sex" text NOT NULL,
	"points" integer,
	"spread_in" double precision,
	"weight_lb" double precision,
	"stand_id" uuid,
	"date" date NOT NULL,
	"tag_number" text NOT NULL,
	"media_id" uuid,
	"photo_url" text,
	"flags" text[] NOT NULL,
	"review_status" text NOT NULL,
	"review_note" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"is_deleted" boolean NOT NULL,
	CONSTRAINT "harvests_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
CREATE TABLE "leases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"state" text NOT NULL,
	"time_zone" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"trial_ends_at" timestamp with time zone NOT NULL,
	"plan_expires_at" timestamp with time zone,
	"plan_renews_at" timestamp with time zone,
	"booking_window_days" integer NOT NULL,
	"weekly_hunt_limit" integer,
	"can_guests_reserve" boolean NOT NULL,
	"checkout_reminder_minutes_after_sunset" integer NOT NULL,
	"season" text NOT NULL,
	"season_start" date NOT NULL,
	"season_end" date NOT NULL,
	"season_dues_cents" integer,
	"version" integer DEFAULT 0 NOT NULL,
	"latest_version" integer DEFAULT 0 NOT NULL,
	"working_set_version" integer DEFAULT 0 NOT NULL,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "properties" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"name" text NOT NULL,
	"boundary" jsonb NOT NULL,
	CONSTRAINT "properties_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"code" text NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"uses_left" integer NOT NULL,
	CONSTRAINT "invites_pkey" PRIMARY KEY("lease_id","id"),
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	"removed_at" timestamp with time zone,
	"display_name" text NOT NULL,
	"email" text,
	"phone" text,
	"emergency_contact_name" text,
	"emergency_contact_phone" text,
	"blocked_user_ids" uuid[] NOT NULL,
	"access_version" integer NOT NULL,
	CONSTRAINT "memberships_pkey" PRIMARY KEY("lease_id","id"),
	CONSTRAINT "memberships_lease_user_unique" UNIQUE("lease_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"channel" text NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"media_id" uuid,
	"photo_url" text,
	"sent_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"reporter_ids" uuid[] NOT NULL,
	"is_deleted" boolean NOT NULL,
	CONSTRAINT "messages_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"stand_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"is_created_offline" boolean NOT NULL,
	"cancellation_reason" text,
	"is_cancellation_dismissed" boolean NOT NULL,
	CONSTRAINT "reservations_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
CREATE TABLE "stands" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"property_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"notes" text NOT NULL,
	"reservable" boolean NOT NULL,
	"attributes" jsonb NOT NULL,
	"is_archived" boolean NOT NULL,
	CONSTRAINT "stands_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
CREATE TABLE "mutation_results" (
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"result" jsonb NOT NULL,
	"processed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mutation_results_pkey" PRIMARY KEY("user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"stand_id" uuid,
	"assignee_id" uuid,
	"due_date" date NOT NULL,
	"repeat_days" integer,
	"status" text NOT NULL,
	"media_id" uuid,
	"photo_url" text,
	"corn_lbs" double precision,
	"completed_by" uuid,
	"completed_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"is_deleted" boolean NOT NULL,
	CONSTRAINT "tasks_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
CREATE TABLE "work_weekends" (
	"id" uuid NOT NULL,
	"lease_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_version" integer NOT NULL,
	"date" date NOT NULL,
	"title" text NOT NULL,
	"notes" text NOT NULL,
	"rsvps" jsonb NOT NULL,
	"attended" uuid[] NOT NULL,
	"is_deleted" boolean NOT NULL,
	CONSTRAINT "work_weekends_pkey" PRIMARY KEY("lease_id","id")
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_stand_fk" FOREIGN KEY ("lease_id","stand_id") REFERENCES "public"."stands"("lease_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_user_fk" FOREIGN KEY ("lease_id","user_id") REFERENCES "public"."memberships"("lease_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_closed_by_fk" FOREIGN KEY ("lease_id","closed_by") REFERENCES "public"."memberships"("lease_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_stand_fk" FOREIGN KEY ("lease_id","stand_id") REFERENCES "public"."stands"("lease_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dues" ADD CONSTRAINT "dues_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dues" ADD CONSTRAINT "dues_user_fk" FOREIGN KEY ("lease_id","user_id") REFERENCES "public"."memberships"("lease_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_fk" FOREIGN KEY ("lease_id","user_id") REFERENCES "public"."memberships"("lease_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvest_rules" ADD CONSTRAINT "harvest_rules_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_stand_fk" FOREIGN KEY ("lease_id","stand_id") REFERENCES "public"."stands"("lease_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "harvests" ADD CONSTRAINT "harvests_user_fk" FOREIGN KEY ("lease_id","user_id") REFERENCES "public"."memberships"("lease_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leases" ADD CONSTRAINT "leases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_fk" FOREIGN KEY ("lease_id","author_id") REFERENCES "public"."memberships"("lease_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_stand_fk" FOREIGN KEY ("lease_id","stand_id") REFERENCES "public"."stands"("lease_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_fk" FOREIGN KEY ("lease_id","user_id") REFERENCES "public"."memberships"("lease_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stands" ADD CONSTRAINT "stands_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stands" ADD CONSTRAINT "stands_property_fk" FOREIGN KEY ("lease_id","property_id") REFERENCES "public"."properties"("lease_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_stand_fk" FOREIGN KEY ("lease_id","stand_id") REFERENCES "public"."stands"("lease_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_fk" FOREIGN KEY ("lease_id","assignee_id") REFERENCES "public"."memberships"("lease_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_completed_by_fk" FOREIGN KEY ("lease_id","completed_by") REFERENCES "public"."memberships"("lease_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_weekends" ADD CONSTRAINT "work_weekends_lease_id_leases_id_fk" FOREIGN KEY ("lease_id") REFERENCES "public"."leases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "failed_attempts_expires_at_index" ON "failed_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "check_ins_lease_id_version_index" ON "check_ins" USING btree ("lease_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "check_ins_open_unique" ON "check_ins" USING btree ("user_id","lease_id") WHERE "check_ins"."out_at" is null;--> statement-breakpoint
CREATE INDEX "check_ins_user_id_in_at_index" ON "check_ins" USING btree ("user_id","in_at");--> statement-breakpoint
CREATE INDEX "check_ins_lease_id_out_at_index" ON "check_ins" USING btree ("lease_id","out_at");--> statement-breakpoint
CREATE INDEX "check_ins_lease_id_in_at_id_index" ON "check_ins" USING btree ("lease_id","in_at","id");--> statement-breakpoint
CREATE INDEX "check_ins_lease_id_stand_id_in_at_id_index" ON "check_ins" USING btree ("lease_id","stand_id","in_at","id");--> statement-breakpoint
CREATE INDEX "documents_lease_id_version_index" ON "documents" USING btree ("lease_id","version");--> statement-breakpoint
CREATE INDEX "dues_lease_id_version_index" ON "dues" USING btree ("lease_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "dues_season_user_unique" ON "dues" USING btree ("lease_id","season","user_id");--> statement-breakpoint
CREATE INDEX "payments_lease_id_version_index" ON "payments" USING btree ("lease_id","version");--> statement-breakpoint
CREATE INDEX "payments_lease_id_date_created_at_id_index" ON "payments" USING btree ("lease_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_lease_id_user_id_index" ON "payments" USING btree ("lease_id","user_id");--> statement-breakpoint
CREATE INDEX "entitlements_lease_id_index" ON "entitlements" USING btree ("lease_id");--> statement-breakpoint
CREATE INDEX "entitlements_next_verification_at_index" ON "entitlements" USING btree ("next_verification_at");--> statement-breakpoint
CREATE INDEX "harvest_rules_lease_id_version_index" ON "harvest_rules" USING btree ("lease_id","version");--> statement-breakpoint
CREATE INDEX "harvests_lease_id_version_index" ON "harvests" USING btree ("lease_id","version");--> statement-breakpoint
CREATE INDEX "harvests_lease_id_date_created_at_id_index" ON "harvests" USING btree ("lease_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "harvests_lease_id_user_id_date_index" ON "harvests" USING btree ("lease_id","user_id","date");--> statement-breakpoint
CREATE INDEX "harvests_flagged_index" ON "harvests" USING btree ("lease_id") WHERE "harvests"."review_status" = 'flagged';--> statement-breakpoint
CREATE INDEX "harvests_lease_id_media_id_index" ON "harvests" USING btree ("lease_id","media_id") WHERE "harvests"."media_id" is not null;--> statement-breakpoint
CREATE INDEX "properties_lease_id_version_index" ON "properties" USING btree ("lease_id","version");--> statement-breakpoint
CREATE INDEX "invites_lease_id_version_index" ON "invites" USING btree ("lease_id","version");--> statement-breakpoint
CREATE INDEX "memberships_lease_id_version_index" ON "memberships" USING btree ("lease_id","version");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "messages_lease_id_version_index" ON "messages" USING btree ("lease_id","version");--> statement-breakpoint
CREATE INDEX "messages_lease_id_received_at_sent_at_id_index" ON "messages" USING btree ("lease_id","received_at","sent_at","id");--> statement-breakpoint
CREATE INDEX "messages_lease_id_channel_received_at_sent_at_id_index" ON "messages" USING btree ("lease_id","channel","received_at","sent_at","id");--> statement-breakpoint
CREATE INDEX "messages_reported_index" ON "messages" USING btree ("lease_id") WHERE "messages"."reporter_ids" <> '{}';--> statement-breakpoint
CREATE INDEX "messages_lease_id_media_id_index" ON "messages" USING btree ("lease_id","media_id") WHERE "messages"."media_id" is not null;--> statement-breakpoint
CREATE INDEX "reservations_lease_id_version_index" ON "reservations" USING btree ("lease_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_morning_unique" ON "reservations" USING btree ("lease_id","stand_id","date") WHERE "reservations"."status" = 'active' and "reservations"."slot" <> 'pm';--> statement-breakpoint
CREATE UNIQUE INDEX "reservations_evening_unique" ON "reservations" USING btree ("lease_id","stand_id","date") WHERE "reservations"."status" = 'active' and "reservations"."slot" <> 'am';--> statement-breakpoint
CREATE INDEX "reservations_lease_id_date_id_index" ON "reservations" USING btree ("lease_id","date","id");--> statement-breakpoint
CREATE INDEX "reservations_undismissed_index" ON "reservations" USING btree ("lease_id") WHERE "reservations"."cancellation_reason" <> 'holder' and not "reservations"."is_cancellation_dismissed";--> statement-breakpoint
CREATE INDEX "stands_lease_id_version_index" ON "stands" USING btree ("lease_id","version");--> statement-breakpoint
CREATE INDEX "tasks_lease_id_version_index" ON "tasks" USING btree ("lease_id","version");--> statement-breakpoint
CREATE INDEX "tasks_lease_id_completed_at_index" ON "tasks" USING btree ("lease_id","completed_at");--> statement-breakpoint
CREATE INDEX "tasks_history_index" ON "tasks" USING btree ("lease_id",coalesce("completed_at", "created_at"),"id");--> statement-breakpoint
CREATE INDEX "tasks_lease_id_media_id_index" ON "tasks" USING btree ("lease_id","media_id") WHERE "tasks"."media_id" is not null;--> statement-breakpoint
CREATE INDEX "work_weekends_lease_id_version_index" ON "work_weekends" USING btree ("lease_id","version");