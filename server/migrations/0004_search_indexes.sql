-- The two sort indexes include every filter column, so a search reads no table row until it has its page.
CREATE INDEX properties_search_newest_idx ON properties (city_id, created_at, id)
  INCLUDE (rent_paise, type, bhk, furnishing, available_from, amenity_mask, pg_occupants, pg_beds_per_room,
    map_point, approximate_lat, approximate_lng, locality, search_text)
  WHERE status = 'verified';
--> statement-breakpoint
CREATE INDEX properties_search_rent_idx ON properties (city_id, rent_paise, id)
  INCLUDE (created_at, type, bhk, furnishing, available_from, amenity_mask, pg_occupants, pg_beds_per_room,
    map_point, approximate_lat, approximate_lng, locality, search_text)
  WHERE status = 'verified';
--> statement-breakpoint
CREATE INDEX properties_search_point_idx ON properties USING gist (city_id, map_point)
  WHERE status = 'verified';
--> statement-breakpoint
CREATE INDEX properties_search_text_idx ON properties USING gin (city_id, search_text gin_trgm_ops)
  WHERE status = 'verified';
--> statement-breakpoint
CREATE INDEX properties_search_locality_idx ON properties (city_id, locality)
  WHERE status = 'verified';
--> statement-breakpoint
-- An index-only scan needs a current visibility map.
ALTER TABLE properties SET (
  autovacuum_vacuum_scale_factor = 0.01,
  autovacuum_vacuum_insert_scale_factor = 0.01
);
