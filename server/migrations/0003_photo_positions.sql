-- A deferrable constraint is checked after the statement, so one UPDATE can swap positions.
ALTER TABLE "photos" ADD CONSTRAINT "photos_position_key" UNIQUE ("property_id", "position") DEFERRABLE;
