-- Short-lived data that libraries own. Unlogged, so writing it never waits for the disk.
CREATE UNLOGGED TABLE "rate_limits" ("key" text PRIMARY KEY, "points" integer NOT NULL DEFAULT 0, "expire" bigint);
--> statement-breakpoint
CREATE UNLOGGED TABLE "socket_io_attachments" ("id" bigserial UNIQUE, "created_at" timestamptz DEFAULT now(), "payload" bytea);
