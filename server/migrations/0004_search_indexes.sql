-- Each of the first five indexes has every filter column, so a search reads no table row until it has its page.
-- The most used filters are trailing keys: a key is tested before the index entry is decoded.
CREATE INDEX properties_search_newest_idx ON properties
  (city_id, created_at, id, rent_paise, approximate_lat, approximate_lng, type, furnishing, available_from, bhk)
  INCLUDE (pg_beds_per_room, pg_occupants, amenity_mask, map_point, locality, search_text)
  WHERE status = 'verified';
--> statement-breakpoint
CREATE INDEX properties_search_rent_idx ON properties
  (city_id, rent_paise, id, approximate_lat, approximate_lng, type, furnishing, available_from, bhk)
  INCLUDE (pg_beds_per_room, pg_occupants, amenity_mask, created_at, map_point, locality, search_text)
  WHERE status = 'verified';
--> statement-breakpoint
CREATE INDEX properties_search_viewport_idx ON properties
  (city_id, approximate_lat, approximate_lng, rent_paise, type, furnishing, available_from, bhk)
  INCLUDE (pg_beds_per_room, pg_occupants, amenity_mask, created_at, id, map_point, locality, search_text)
  WHERE status = 'verified';
--> statement-breakpoint
CREATE INDEX properties_search_locality_idx ON properties (city_id, locality)
  INCLUDE (rent_paise, approximate_lat, approximate_lng, type, furnishing, available_from, bhk,
    pg_beds_per_room, pg_occupants, amenity_mask, created_at, id, map_point, search_text)
  WHERE status = 'verified';
--> statement-breakpoint
CREATE INDEX properties_search_distance_idx ON properties USING gist (map_point, city_id)
  INCLUDE (rent_paise, approximate_lat, approximate_lng, type, furnishing, available_from, bhk,
    pg_beds_per_room, pg_occupants, amenity_mask, id, locality, search_text)
  WHERE status = 'verified';
--> statement-breakpoint
CREATE INDEX properties_search_text_idx ON properties USING gin (city_id, search_text gin_trgm_ops)
  WHERE status = 'verified';
--> statement-breakpoint
-- Without INCLUDE a B-tree stores a repeated key once, so names and counts read 30 times fewer pages.
CREATE INDEX properties_locality_names_idx ON properties (city_id, locality)
  WHERE status = 'verified';
--> statement-breakpoint
-- An index-only scan needs a current visibility map. A parallel worker takes longer to start than a search to run.
ALTER TABLE properties SET (
  autovacuum_vacuum_scale_factor = 0.01,
  autovacuum_vacuum_insert_scale_factor = 0.01,
  parallel_workers = 0
);
